import { DEFAULT_PROFILE } from '@fernshade/core/profile';
import { profileChangesSchema } from '@fernshade/core/schemas';
import { replaceEqualDeep } from '@tanstack/react-query';
import i18next from 'i18next';
import { createStore } from 'zustand';
import { fetchProfile, patchProfile } from '@/api/profile';
import { getValue, setValue } from '@/database/keyValueRepository';
import { showToast } from './toastStore';

const STORAGE_KEY = 'profile';

/** Returns the server's profile. A value that a newer server refuses must not block the others. */
async function sendChanges(apiClient, changes) {
	try {
		return await patchProfile(apiClient, changes);
	} catch (error) {
		if (error.code !== 'invalid_request') throw error;
		const entries = Object.entries(changes);
		if (entries.length === 1) showToast({ message: i18next.t('settings:refused'), isError: true });
		else for (const [key, value] of entries) await sendChanges(apiClient, { [key]: value });
		return fetchProfile(apiClient);
	}
}

function omitSentChanges(pendingChanges, sentChanges) {
	if (!sentChanges) return pendingChanges;
	const entries = Object.entries(pendingChanges ?? {}).filter(
		([key, value]) => sentChanges[key] !== value,
	);
	return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/**
 * Loads the member's profile and settings from the device. Changes apply and persist at once, and
 * stay in `pendingChanges` until `syncProfile` has sent them.
 *
 * @param {{ database: object, apiClient: object, user?: object }} options - `user` is the server's
 *   copy, known after a sign-in.
 * @returns {Promise<import('zustand').StoreApi<object>>}
 */
export async function loadProfileStore({ database, apiClient, user }) {
	const stored = await database.read((reader) => getValue(reader, STORAGE_KEY));

	function saveState(baseProfile, pendingChanges) {
		const previous = store.getState();
		const profile = replaceEqualDeep(previous.profile, { ...baseProfile, ...pendingChanges });
		if (profile === previous.profile && pendingChanges === previous.pendingChanges)
			return undefined;
		store.setState({ profile, pendingChanges });
		return database.transaction((transaction) =>
			setValue(transaction, STORAGE_KEY, { profile, pendingChanges }),
		);
	}

	const store = createStore((_set, get) => ({
		profile: { ...DEFAULT_PROFILE, moderatorSpaceIds: [], ...stored?.profile },
		pendingChanges: stored?.pendingChanges ?? null,

		async updateProfile(changes) {
			await saveState(get().profile, {
				...get().pendingChanges,
				...profileChangesSchema.parse(changes),
			});
		},

		async syncProfile() {
			const sentChanges = get().pendingChanges;
			const serverProfile = await (sentChanges
				? sendChanges(apiClient, sentChanges)
				: fetchProfile(apiClient));
			await saveState(serverProfile, omitSentChanges(get().pendingChanges, sentChanges));
		},
	}));

	if (user) await saveState(user, store.getState().pendingChanges);
	// iOS keeps the session in its keychain after the app and its database are removed.
	else if (!stored) await store.getState().syncProfile();
	return store;
}
