import { io } from 'socket.io-client';
import { createSessionFixture } from '@/testing/createSessionFixture';
import { notificationCenter } from '@/testing/fakeNotifeeModule';

const EMAIL = 'member@fernshade.test';
const OTHER_EMAIL = 'other@fernshade.test';

let app;
let server;
let sign;

function addDeviceArtifacts() {
	notificationCenter.triggers.set('reminder', {});
	app.services.files.deleteTemporaryFiles.mockClear();
}

// Each test starts signed in, with one unsynced record.
beforeEach(async () => {
	jest.useFakeTimers();
	app = await createSessionFixture();
	server = app.server;
	await app.signIn(EMAIL);
	sign = await app.writeSign();
	addDeviceArtifacts();
});
afterEach(async () => {
	await app.getState().account?.close();
	jest.clearAllTimers();
});

const suppressNextWarning = () => jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

async function expectErasedDevice() {
	const { files, secureStorage } = app.services;
	expect(app.getState().account).toBeNull();
	expect(app.countDatabases()).toBe(0);
	expect(notificationCenter.triggers.size).toBe(0);
	expect(files.deleteTemporaryFiles).toHaveBeenCalled();
	expect(await secureStorage.getItem('session')).toBeNull();
	expect(await secureStorage.getItem('endedSessions')).toBeNull();
}

describe('a 401', () => {
	beforeEach(() => server.revokeSessions(EMAIL));

	it('keeps the database and its queue for the next sign-in, across a restart', async () => {
		await app.sync();
		expect(app.getState()).toMatchObject({ account: null, endReason: 'expired' });
		await app.restart();
		expect(app.getState()).toMatchObject({ account: null, endReason: 'expired' });

		await app.signIn(EMAIL);
		expect(await server.listRecords(EMAIL)).toEqual([sign]);
		expect(app.getState().recoverableUserId).toBeNull();
	});

	it('never shows, uploads or offers the data to another member, whose sign-out keeps it', async () => {
		await app.sync();
		await app.signIn(OTHER_EMAIL);
		expect(await app.listSigns()).toEqual([]);
		expect(await server.listRecords(OTHER_EMAIL)).toEqual([]);
		expect(app.getState().recoverableUserId).toBeNull();

		await app.getState().signOut();
		await app.signIn(EMAIL);
		expect(await app.listSigns()).toEqual([sign]);
	});

	it('does not end a later session when it arrives late', async () => {
		const { apiClient } = app.getState().account;
		await app.sync();
		await app.signIn(EMAIL);
		await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 401 });
		expect(app.getState().account).not.toBeNull();
	});

	it('is noticed as soon as the server closes the socket', async () => {
		io.mock.results.at(-1).value.emit('disconnect');
		await jest.advanceTimersByTimeAsync(0);
		expect(app.getState().account).toBeNull();
	});

	it.each([true, false])(
		'leads to Welcome when the keychain outlived the database (isReachable: %s)',
		async (isReachable) => {
			server.isReachable = isReachable;
			app.services.sqlite.databases.clear();
			await app.restart();
			expect(app.getState()).toMatchObject({ isRestored: true, restoreError: null, account: null });
		},
	);
});

describe('a 401 with account_deleted', () => {
	it('erases the device, so nothing reaches the new account of the same address', async () => {
		server.removeAccount(EMAIL, 'account_deleted');
		await app.sync();
		await expectErasedDevice();
		expect(app.getState().endReason).toBe('deleted');

		await app.signIn(EMAIL);
		expect(await server.listRecords(EMAIL)).toEqual([]);
		expect(app.getState().recoverableUserId).toBeNull();
	});

	describe('on a device that was signed out earlier', () => {
		beforeEach(async () => {
			server.revokeSessions(EMAIL);
			await app.sync();
			server.removeAccount(EMAIL, 'account_deleted');
		});

		it('erases the retained data at the next start', async () => {
			await app.restart();
			await expectErasedDevice();
			expect(app.getState().endReason).toBe('deleted');
		});

		it('erases the retained data at sign-in instead of offering it', async () => {
			await app.signIn(EMAIL);
			expect(app.getState().recoverableUserId).toBeNull();
			expect(app.countDatabases()).toBe(1);
		});
	});
});

describe('signOut', () => {
	it('revokes the token and erases the device', async () => {
		await app.getState().signOut();
		await expectErasedDevice();
		expect(app.getState().endReason).toBe('signedOut');
		expect(server.countValidSessions()).toBe(0);
	});

	it('erases the device without a server', async () => {
		suppressNextWarning();
		server.isReachable = false;
		await app.getState().signOut();
		await expectErasedDevice();
	});

	it.each([
		['secureStorage', 'deleteItem'],
		['files', 'deleteTemporaryFiles'],
		['sqlite', 'deleteDatabase'],
	])('completes at the next start when %s.%s was interrupted', async (serviceName, methodName) => {
		suppressNextWarning();
		jest.spyOn(app.services[serviceName], methodName).mockRejectedValueOnce(new Error('EIO'));
		await app.getState().signOut();
		expect(app.getState().endReason).toBe('cleanupFailed');

		server.isReachable = false;
		addDeviceArtifacts();
		await app.restart();
		await expectErasedDevice();
	});

	it('does not erase later entries when the member signs in before a failed erasure is retried', async () => {
		suppressNextWarning();
		jest.spyOn(app.services.sqlite, 'deleteDatabase').mockRejectedValueOnce(new Error('EIO'));
		await app.getState().signOut();
		await app.signIn(EMAIL);
		server.isReachable = false;
		const laterSign = await app.writeSign();
		await app.restart();
		expect(await app.listSigns()).toContainEqual(laterSign);
	});
});

describe('deleteAccount', () => {
	const deleteAccount = () => app.getState().deleteAccount({ confirmation: 'DELETE' });

	it('erases the device once the server has confirmed', async () => {
		await deleteAccount();
		await expectErasedDevice();
		expect(app.getState().endReason).toBe('deleted');
	});

	it('erases nothing without a server', async () => {
		server.isReachable = false;
		await expect(deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
		await app.restart();
		expect(await app.listSigns()).toEqual([sign]);
	});
});

describe('resolveRecovery', () => {
	beforeEach(async () => {
		await app.sync();
		server.removeAccount(EMAIL, 'unauthorized');
		await app.sync();
		await app.signIn(EMAIL);
	});

	it('is offered again after a restart, and nothing is uploaded meanwhile', async () => {
		await app.restart();
		expect(app.getState().recoverableUserId).not.toBeNull();
		expect(await server.listRecords(EMAIL)).toEqual([]);
	});

	it.each([true, false])('erases the earlier database (shouldCopy: %s)', async (shouldCopy) => {
		await app.getState().resolveRecovery({ shouldCopy });
		await app.waitUntilIdle();
		expect(await server.listRecords(EMAIL)).toEqual(shouldCopy ? [sign] : []);
		expect(app.countDatabases()).toBe(1);
		expect(app.getState().recoverableUserId).toBeNull();
	});

	it('keeps an edit made between an interrupted copy and its repetition', async () => {
		jest.spyOn(app.services.sqlite, 'deleteDatabase').mockRejectedValueOnce(new Error('EIO'));
		const { account, resolveRecovery } = app.getState();
		await expect(resolveRecovery({ shouldCopy: true })).rejects.toThrow('EIO');
		await account.trackingStore.write((writer) => writer.update(sign.id, { note: 'Edited' }));
		await resolveRecovery({ shouldCopy: true });
		expect(await app.listSigns()).toMatchObject([{ note: 'Edited' }]);
	});
});
