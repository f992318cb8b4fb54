import { DAY_MS, HOUR_MS, toEventTime } from '@fernshade/core/time';
import { listRecords } from '@/database/recordRepository';
import { updateCheckpoint } from '@/database/syncRepository';
import { syncQueue } from '@/database/tables';
import { loadProfileStore } from '@/stores/profileStore';
import { createTestStore } from '@/testing/createTestStore';
import { refreshPressure } from '../refreshPressure';

async function createFixture({ hasCompletedFirstPull = true } = {}) {
	const { store: trackingStore, database, clock } = await createTestStore();
	await database.transaction((transaction) =>
		updateCheckpoint(transaction, { hasCompletedFirstPull }),
	);
	const apiClient = { get: jest.fn() };
	const user = { locationEnabled: true, locationLat: null, locationLon: null };
	const profileStore = await loadProfileStore({ database, apiClient, user });
	const account = { apiClient, database, profileStore, trackingStore };
	const location = {
		hasPermission: async () => true,
		getPosition: jest.fn(async () => ({ latitude: 52.5, longitude: 13.4 })),
	};

	/** `entries` are `[hoursAgo, pascals]`, oldest first. */
	function setReport(stationId, entries) {
		const readings = entries.map(([hoursAgo, pascals]) => ({
			observedAt: new Date(clock.now() - hoursAgo * HOUR_MS).toISOString(),
			pascals,
		}));
		apiClient.get.mockResolvedValue({
			stationId,
			...readings.at(-1),
			change24hPascals: null,
			readings,
		});
	}

	setReport('A', [[0, 101_500]]);
	return {
		...account,
		clock,
		location,
		setReport,
		refresh: (options) => refreshPressure(account, { clock, location, isOnline: true, ...options }),
		listReadings: () => database.read((reader) => listRecords(reader, 'pressureReading')),
	};
}

const buildHistory = (dayCount) =>
	Array.from({ length: dayCount * 8 + 1 }, (_, index) => [dayCount * 24 - index * 3, 100_500]);

describe('refreshPressure', () => {
	it('asks at most once an hour, counting failures, and recovers from a clock set back', async () => {
		const { refresh, apiClient, clock } = await createFixture();
		apiClient.get.mockRejectedValueOnce(new Error('Network Error'));
		await expect(refresh()).rejects.toThrow('Network Error');
		clock.nowMs += HOUR_MS - 1;
		expect(await refresh()).toMatchObject({ status: 'failed' });
		clock.nowMs += 1;
		expect(await refresh()).toMatchObject({ status: 'available' });
		expect(apiClient.get).toHaveBeenCalledTimes(2);

		clock.nowMs -= DAY_MS;
		apiClient.get.mockRejectedValueOnce({ code: 'no_coverage' });
		expect(await refresh()).toEqual({ status: 'noCoverage', requestedAtMs: clock.nowMs });
	});

	it('spends no request offline, and keeps the last report', async () => {
		const { refresh, apiClient, clock } = await createFixture();
		expect(await refresh({ isOnline: false })).toEqual({ status: 'offline' });
		const state = await refresh();
		clock.nowMs += 2 * HOUR_MS;
		expect(await refresh({ isOnline: false })).toEqual(state);
		expect(apiClient.get).toHaveBeenCalledTimes(1);
	});

	it('stores the same queued record on two devices, in the device’s offset', async () => {
		const devices = [await createFixture(), await createFixture()];
		devices[1].clock.nowMs += HOUR_MS;
		for (const device of devices) await device.refresh();
		const [{ listReadings, database, clock }] = devices;
		expect(await listReadings()).toMatchObject([
			{ stationId: 'A', pascals: 101_500, observedAt: toEventTime(clock.nowMs) },
		]);
		expect(await devices[1].listReadings()).toEqual(await listReadings());
		expect(await database.read((reader) => reader.select().from(syncQueue))).toHaveLength(1);
	});

	it('backfills the same station in batches, between which the member can write', async () => {
		const { refresh, apiClient, clock, setReport, listReadings, trackingStore } =
			await createFixture();
		await refresh();
		const since = new Date(clock.nowMs).toISOString();
		clock.nowMs += 30 * DAY_MS;
		setReport('A', buildHistory(30));

		const refreshing = refresh();
		const countDuringWrite = async () =>
			(await trackingStore.write(({ transaction }) => listRecords(transaction, 'pressureReading')))
				.result.length;
		const observedCounts = new Set();
		for (let writeCount = 0; writeCount < 20; writeCount += 1)
			observedCounts.add(await countDuringWrite());
		await refreshing;

		expect(apiClient.get).toHaveBeenLastCalledWith('/pressure', {
			params: { lat: 52.5, lon: 13.4, since },
		});
		expect([...observedCounts]).toEqual([1, 50, 100, 150, 200, 241]);
		expect(await listReadings()).toHaveLength(241);
	});

	it('neither backfills nor flags a change of station', async () => {
		const { refresh, clock, setReport, listReadings } = await createFixture();
		await refresh();
		clock.nowMs += HOUR_MS;
		setReport('B', buildHistory(3));
		expect((await refresh()).summary).toMatchObject({ pascals: 100_500, dropPascals: null });
		expect(await listReadings()).toHaveLength(1 + 9);
	});

	it('measures a drop from the 24-hour high, and stores both of its ends', async () => {
		const { refresh, setReport, listReadings } = await createFixture();
		setReport('A', [
			[26, 103_000],
			[24, 101_100],
			[5.9, 101_400],
			[5.5, 101_500],
			[5.1, 101_300],
			[2, 101_200],
			[1, 101_000],
		]);
		expect((await refresh()).summary.dropPascals).toBe(500);
		expect((await listReadings()).map(({ pascals }) => pascals)).toEqual([
			101_100, 101_400, 101_500, 101_200, 101_000,
		]);
	});

	it('stores one reading per 3 hours, however often it asks', async () => {
		const { refresh, apiClient, clock, listReadings } = await createFixture();
		await refresh();
		const startMs = clock.nowMs;
		apiClient.get.mockImplementation(async (_url, { params: { since } }) => {
			const readings = [];
			for (let timeMs = Date.parse(since); timeMs <= clock.nowMs; timeMs += HOUR_MS / 2)
				readings.push({ observedAt: new Date(timeMs).toISOString(), pascals: 101_500 });
			return { stationId: 'A', ...readings.at(-1), change24hPascals: 0, readings };
		});
		for (let hourCount = 1; hourCount <= 7; hourCount += 1) {
			clock.nowMs += HOUR_MS;
			await refresh();
		}
		const getOffsetHours = ({ observedAt }) => (Date.parse(observedAt) - startMs) / HOUR_MS;
		expect((await listReadings()).map(getOffsetHours)).toEqual([
			-27, -24, -21, -18, -15, -12, -9, -6, -3, 0, 3, 6,
		]);
	});

	it('shows the pressure but stores nothing until the log is downloaded', async () => {
		const { refresh, listReadings } = await createFixture({ hasCompletedFirstPull: false });
		expect(await refresh()).toMatchObject({ status: 'available', summary: { pascals: 101_500 } });
		expect(await listReadings()).toEqual([]);
	});

	it('uses the previous position without a fix', async () => {
		const { refresh, apiClient, location, profileStore } = await createFixture();
		location.getPosition.mockRejectedValue(new Error('Current location is unavailable'));
		expect(await refresh()).toEqual({ status: 'noPosition' });
		await profileStore.getState().updateProfile({ locationLat: 0, locationLon: 9.5 });
		await refresh();
		expect(apiClient.get.mock.calls).toMatchObject([
			['/pressure', { params: { lat: 0, lon: 9.5 } }],
		]);
	});

	it('sends and keeps no position if location is turned off during the fix', async () => {
		const { refresh, apiClient, location, profileStore } = await createFixture();
		location.getPosition.mockImplementation(async () => {
			await profileStore.getState().updateProfile({ locationEnabled: false });
			return { latitude: 1, longitude: 1 };
		});
		expect(await refresh()).toEqual({ status: 'locationOff' });
		expect(profileStore.getState().profile.locationLat).toBeNull();
		expect(apiClient.get).not.toHaveBeenCalled();
	});

	it('clears the coordinates once the permission is revoked', async () => {
		const { refresh, location, profileStore } = await createFixture();
		await refresh();
		expect(profileStore.getState().profile).toMatchObject({ locationLat: 52.5, locationLon: 13.4 });
		location.hasPermission = async () => false;
		expect(await refresh()).toEqual({ status: 'locationOff' });
		expect(profileStore.getState().profile).toMatchObject({ locationLat: null, locationLon: null });
	});

	it('stores nothing from a malformed response', async () => {
		const { refresh, apiClient, listReadings } = await createFixture();
		apiClient.get.mockResolvedValue('<html>Sign in to Wi-Fi</html>');
		await expect(refresh()).rejects.toBeDefined();
		expect(await listReadings()).toEqual([]);
	});
});
