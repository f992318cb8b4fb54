import { DEFAULT_PROFILE } from '@fernshade/core/profile';
import { createStore } from 'zustand';
import { deleteServerAccount } from '@/api/account';
import { createSession, requestSignInCode, revokeSession } from '@/api/auth';
import { ApiError, createApiClient } from '@/api/client';
import { logFailure } from '@/lib/logFailure';
import { createTaskQueue } from '@/lib/taskQueue';
import { useOverlayStore } from '@/stores/overlayStore';
import { quickLogStore } from '@/stores/quickLogStore';
import { hideToast } from '@/stores/toastStore';
import { copyAccountRecords } from './accountDatabase';
import { cleanUpEndedSessions, eraseEndedSession, fetchTokenErrorCode } from './endedSessions';
import { openAccount } from './openAccount';
import {
	listEndedSessions,
	loadActiveSession,
	markSessionEnded,
	saveActiveSession,
} from './sessionRepository';

const SIGNED_OUT_STATE = { account: null, activeSession: null, recoverableUserId: null };

const getEndReason = (error) => (error.code === 'account_deleted' ? 'deleted' : 'expired');

function clearTransientState() {
	hideToast();
	useOverlayStore.getState().dialog?.close(null);
	quickLogStore.setState(quickLogStore.getInitialState());
}

/**
 * Creates the store that knows who is signed in. Its state includes:
 * - `displayProfile`: the settings that theme the app. It outlives the account, so that an expired
 *   session does not brighten the screen.
 * - `endReason`: why no one is signed in: `expired` (the data is kept), `signedOut`, `deleted` or
 *   `cleanupFailed`.
 * - `recoverableUserId`: an account of the same address that the server lost in a restore and whose
 *   database is still on this device.
 *
 * @param {object} services
 * @returns {import('zustand').StoreApi<object>}
 */
export function createSessionStore(services) {
	const { apiUrl, secureStorage, sqlite } = services;
	// Serializes every change to the stored sessions and to the set of database files.
	const enqueue = createTaskQueue();

	return createStore((set, get) => {
		function reportCleanupFailure(error) {
			logFailure('Cleanup of an ended session', error);
			set({ endReason: 'cleanupFailed' });
		}

		async function startSession(session, user) {
			const onUnauthorized = (error) => endSession(session, getEndReason(error));
			const account = await openAccount(services, { ...session, user, onUnauthorized });
			account.profileStore.subscribe(({ profile }) => {
				if (get().account === account) set({ displayProfile: profile });
			});
			const displayProfile = account.profileStore.getState().profile;
			set({ account, activeSession: session, displayProfile, endReason: null });
		}

		async function closeSession(session, endReason, account) {
			const endedSession = { ...session, shouldErase: endReason !== 'expired' };
			await markSessionEnded(secureStorage, endedSession).finally(account?.close);
			await cleanUpEndedSessions(services);
			set({ endReason });
		}

		async function endSession(session, endReason) {
			const { account, activeSession } = get();
			// A late 401 for an earlier session must not end the current one.
			if (session !== activeSession) return;
			set(SIGNED_OUT_STATE);
			clearTransientState();
			await enqueue(() => closeSession(session, endReason, account).catch(reportCleanupFailure));
		}

		async function resumeSession(session) {
			try {
				await startSession(session);
			} catch (error) {
				// Only a session that outlived its database needs the server; it falls back to Welcome.
				if (!(error instanceof ApiError)) throw error;
				if (error.status === 401) await closeSession(session, getEndReason(error));
			}
		}

		async function resumeCleanup() {
			const { hasRetainedData } = await cleanUpEndedSessions(services);
			if (hasRetainedData) set({ endReason: 'expired' });
		}

		async function checkEndedSession({ userId, token, email, shouldErase }) {
			const errorCode = shouldErase ? null : await fetchTokenErrorCode(apiUrl, token);
			await enqueue(async () => {
				const { activeSession, endReason } = get();
				const sessions = await listEndedSessions(secureStorage);
				const isStillEnded = sessions.some((session) => session.token === token);
				if (!isStillEnded || userId === activeSession?.userId) return;

				// On a signed-out device, `resumeCleanup` completes an erasure.
				if ((shouldErase && activeSession) || errorCode === 'account_deleted') {
					await eraseEndedSession(services, userId);
					const isLatest = sessions.at(-1).token === token;
					if (isLatest && endReason === 'expired') set({ endReason: 'deleted' });
				} else if (errorCode === 'unauthorized' && email && email === activeSession?.email) {
					set({ recoverableUserId: userId });
				}
			});
		}

		return {
			...SIGNED_OUT_STATE,
			isRestored: false,
			restoreError: null,
			endReason: null,
			displayProfile: DEFAULT_PROFILE,

			async restoreSession() {
				try {
					const session = await loadActiveSession(secureStorage);
					if (session) await enqueue(() => get().account ?? resumeSession(session));
					else enqueue(resumeCleanup).catch(reportCleanupFailure);
					set({ isRestored: true, restoreError: null });
					get().checkEndedSessions();
				} catch (error) {
					set({ restoreError: error });
				}
			},

			/** Erases the retained data of deleted accounts, and finds a recoverable one. */
			checkEndedSessions: () =>
				listEndedSessions(secureStorage)
					.then((sessions) => Promise.all(sessions.map(checkEndedSession)))
					.catch(reportCleanupFailure),

			requestCode: (email) => requestSignInCode(createApiClient({ apiUrl }), email),

			async signIn({ email, code }) {
				const { token, user } = await createSession(createApiClient({ apiUrl }), { email, code });
				const session = { userId: user.id, token, email };
				await enqueue(async () => {
					await saveActiveSession(secureStorage, session);
					await startSession(session, user);
				});
				get().checkEndedSessions();
			},

			/** Erases the account's data from this device, synced or not. It works offline. */
			async signOut() {
				const { account, activeSession } = get();
				const ending = endSession(activeSession, 'signedOut');
				// If this fails, the token expires unused: the device erases its only copy.
				revokeSession(account.apiClient).catch((error) =>
					console.warn(`Token revocation failed with code ${error.code}`),
				);
				await ending;
			},

			/** Rejects, and erases nothing, unless the server confirms the deletion. */
			async deleteAccount(options) {
				const { account, activeSession } = get();
				await deleteServerAccount(account.apiClient, options);
				await endSession(activeSession, 'deleted');
			},

			/** Erases the recoverable database, after copying its records if `shouldCopy` is set. */
			resolveRecovery: ({ shouldCopy }) =>
				enqueue(async () => {
					const { account, recoverableUserId: sourceUserId } = get();
					if (!sourceUserId) return;
					if (shouldCopy) await copyAccountRecords(sqlite, { sourceUserId, account });
					await eraseEndedSession(services, sourceUserId);
					set({ recoverableUserId: null });
				}),
		};
	});
}
