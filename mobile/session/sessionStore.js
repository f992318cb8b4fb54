import { DEFAULT_PROFILE } from '@fernshade/core/schemas';
import { createStore } from 'zustand';
import { createSession, requestSignInCode } from '@/api/auth';
import { createApiClient } from '@/api/client';
import { hideToast } from '@/stores/toastStore';
import { openAccount } from './openAccount';

const STORAGE_KEY = 'session';

/**
 * Creates the store that knows who is signed in. `displayProfile` holds the settings that theme
 * the app; it outlives the account, so that an expired session does not brighten the screen.
 *
 * @param {object} services
 * @returns {import('zustand').StoreApi<object>}
 */
export function createSessionStore(services) {
	const { apiUrl, secureStorage } = services;

	return createStore((set, get) => {
		async function endSession() {
			const { account } = get();
			if (!account) return;
			set({ account: null });
			hideToast();
			await secureStorage.deleteItem(STORAGE_KEY);
			await account.close();
		}

		async function startSession(session) {
			const account = await openAccount(services, { ...session, onUnauthorized: endSession });
			account.profileStore.subscribe(({ profile }) => set({ displayProfile: profile }));
			set({ account, displayProfile: account.profileStore.getState().profile });
		}

		return {
			isRestored: false,
			restoreError: null,
			account: null,
			displayProfile: DEFAULT_PROFILE,

			async restoreSession() {
				try {
					const storedSession = await secureStorage.getItem(STORAGE_KEY);
					if (storedSession) await startSession(JSON.parse(storedSession));
					set({ isRestored: true, restoreError: null });
				} catch (error) {
					set({ restoreError: error });
				}
			},

			requestCode: (email) => requestSignInCode(createApiClient({ apiUrl }), email),

			async signIn(credentials) {
				const { token, user } = await createSession(createApiClient({ apiUrl }), credentials);
				await secureStorage.setItem(STORAGE_KEY, JSON.stringify({ userId: user.id, token }));
				await startSession({ userId: user.id, token, user });
			},
		};
	});
}
