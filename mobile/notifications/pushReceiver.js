import { collectPushMessages, registerPushToken } from '@/api/notifications';
import { getValue, setValue } from '@/database/keyValueRepository';
import { buildReplyNotification, getReplyIdPrefix } from './notificationContent';

const TOKEN_KEY = 'pushToken';

/**
 * Creates the device's side of push.
 *
 * @param {{ notifications: object, generateUuid: () => string, apiClient: object,
 *   database: object }} dependencies
 * @returns {{ registerDevice: Function, collectMessages: Function, displayMessages: Function,
 *   dismissMessages: Function }}
 */
export function createPushReceiver({ notifications, generateUuid, apiClient, database }) {
	let isRegistered = false;

	async function getOrCreateToken(transaction) {
		const token = (await getValue(transaction, TOKEN_KEY)) ?? generateUuid();
		await setValue(transaction, TOKEN_KEY, token);
		return token;
	}

	return {
		async registerDevice() {
			if (isRegistered) return;
			await registerPushToken(apiClient, await database.transaction(getOrCreateToken));
			isRegistered = true;
		},

		collectMessages: async () => (await collectPushMessages(apiClient)).items,

		async displayMessages(messages, { isPermitted, isSilent }) {
			if (!isPermitted) return;
			for (const message of messages) {
				await notifications.display(buildReplyNotification(message, { isSilent }));
			}
		},

		async dismissMessages(threadId) {
			const prefix = getReplyIdPrefix(threadId);
			const ids = (await notifications.listIds()).filter((id) => id.startsWith(prefix));
			if (ids.length > 0) await notifications.cancel(ids);
		},
	};
}
