import { DEFAULT_PROFILE, profileChangesSchema } from '@fernshade/core/schemas';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { fetchProfile, patchProfile } from '@/api/profile';
import { getValue, setValue } from '@/database/keyValueRepository';

const STORAGE_KEY = 'profile';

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
				? patchProfile(apiClient, sentChanges)
				: fetchProfile(apiClient));
			// A change made during the request keeps the whole set pending; sending it again is harmless.
			const { pendingChanges } = get();
			await saveState(serverProfile, pendingChanges === sentChanges ? null : pendingChanges);
		},
	}));

	if (user) await saveState(user, store.getState().pendingChanges);
	// iOS keeps the session in its keychain after the app and its database are removed.
	else if (!stored) await store.getState().syncProfile();
	return store;
}
