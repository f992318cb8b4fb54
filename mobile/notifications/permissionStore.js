import { createStore } from 'zustand/vanilla';
import { getValue, setValue } from '@/database/keyValueRepository';

const STORAGE_KEY = 'notificationPrompt';

/**
 * Creates the store of this device's notification permission. `status` is null until it is read,
 * then `granted`, `denied` or `undetermined`. Android does not tell the last two apart, so the
 * device records whether the member was asked. `isOfferDismissed` follows "Not now" in the Inbox.
 *
 * @param {{ notifications: object, database: object }} dependencies
 * @returns {import('zustand/vanilla').StoreApi<object>}
 */
export function createPermissionStore({ notifications, database }) {
	return createStore((set) => {
		async function refreshStatus() {
			const promptState = await database.read((reader) => getValue(reader, STORAGE_KEY));
			const statusWithoutPermission = promptState === 'requested' ? 'denied' : 'undetermined';
			set({
				status: (await notifications.hasPermission()) ? 'granted' : statusWithoutPermission,
				isOfferDismissed: promptState === 'dismissed',
			});
		}

		async function savePromptState(promptState) {
			await database.transaction((transaction) => setValue(transaction, STORAGE_KEY, promptState));
			await refreshStatus();
		}

		return {
			status: null,
			isOfferDismissed: false,
			refreshStatus,
			dismissOffer: () => savePromptState('dismissed'),

			async requestPermission() {
				await notifications.requestPermission();
				await savePromptState('requested');
			},
		};
	});
}
