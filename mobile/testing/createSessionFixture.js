import { randomUUID } from 'node:crypto';
import { createMemorySyncServer } from '@fernshade/dev/sync/memorySyncServer';
import { listRecords } from '@/database/recordRepository';
import { createSessionStore } from '@/session/sessionStore';
import { createTestServices } from './createTestServices';
import { installApiAdapter } from './installApiAdapter';
import { createTestSyncApi, listServerRecords } from './sync/createTestSyncApi';

/** Adds accounts and sessions to the in-memory sync server, and serves it to axios. */
function installAccountServer() {
	const syncServer = createMemorySyncServer();
	const accountsByEmail = new Map();
	const sessionsByToken = new Map();

	const server = {
		isReachable: true,
		revokeSessions(email, errorCode = 'unauthorized') {
			for (const session of sessionsByToken.values()) {
				if (session.account === accountsByEmail.get(email)) session.errorCode = errorCode;
			}
		},
		/** `errorCode` is `account_deleted` for a deletion and `unauthorized` for a restore. */
		removeAccount(email, errorCode) {
			server.revokeSessions(email, errorCode);
			accountsByEmail.delete(email);
		},
		countValidSessions: () =>
			[...sessionsByToken.values()].filter(({ errorCode }) => !errorCode).length,
		listRecords: (email) =>
			listServerRecords(createTestSyncApi(syncServer, accountsByEmail.get(email).syncToken)),
	};

	function createSession(email) {
		if (!accountsByEmail.has(email)) {
			accountsByEmail.set(email, {
				email,
				id: randomUUID(),
				syncToken: syncServer.createAccount(),
			});
		}
		const token = randomUUID();
		sessionsByToken.set(token, { account: accountsByEmail.get(email) });
		return { body: { token, user: { id: accountsByEmail.get(email).id } } };
	}

	installApiAdapter(({ method, url, path, token, body }) => {
		const route = `${method} ${url}`;
		if (!server.isReachable) return null;
		if (route === 'POST /auth/session') return createSession(body.email);

		const session = sessionsByToken.get(token);
		if (session.errorCode) return { status: 401, body: { error: { code: session.errorCode } } };
		const { id, email, syncToken } = session.account;
		if (url.startsWith('/sync/'))
			return syncServer.request(method, path, { token: syncToken, body });
		if (route === 'DELETE /auth/session') session.errorCode = 'unauthorized';
		if (route === 'DELETE /me') server.removeAccount(email, 'account_deleted');
		return ['/me', '/auth/session'].includes(url) && { body: { id } };
	});
	return server;
}

/**
 * Starts a signed-out session store against an in-memory server. It needs Jest's fake timers.
 *
 * @returns {Promise<object>}
 */
export async function createSessionFixture() {
	const server = installAccountServer();
	const services = createTestServices({ files: { deleteTemporaryFiles: jest.fn(async () => {}) } });
	let store;

	const getState = () => store.getState();
	const waitUntilIdle = () => jest.advanceTimersByTimeAsync(1000);

	async function restart() {
		await store?.getState().account?.close();
		store = createSessionStore(services);
		await getState().restoreSession();
		await waitUntilIdle();
	}

	await restart();
	return {
		server,
		services,
		getState,
		restart,
		waitUntilIdle,
		signIn: (email) => getState().signIn({ email, code: '12345678' }).then(waitUntilIdle),
		sync: () => getState().account.syncEngine.syncNow().then(waitUntilIdle),
		countDatabases: () => services.sqlite.databases.size,
		listSigns: () => getState().account.database.read((reader) => listRecords(reader, 'earlySign')),
		async writeSign() {
			const createSign = (writer) => writer.create('earlySign', { at: writer.now });
			return (await getState().account.trackingStore.write(createSign)).result;
		},
	};
}
