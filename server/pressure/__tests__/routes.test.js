import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import {
	assertErrorResponse,
	buildStationReadings,
	getBody,
	startTestServer,
} from '../../testing/index.js';
import { storeReadings } from '../storeReadings.js';
import { pressureStations } from '../tables.js';

describe('GET /pressure', () => {
	let server;
	let member;
	before(async () => {
		server = await startTestServer();
		member = await server.signIn();
	});
	beforeEach(async () => {
		await server.database.delete(pressureStations);
	});
	after(() => server.close());

	function addStation(stationId, [latitude, longitude], pascalsByHoursAgo = { 1: 101_000 }) {
		const station = { stationId, latitude, longitude };
		return storeReadings(
			server,
			buildStationReadings(station, server.clock.now(), pascalsByHoursAgo),
		);
	}

	async function findStationId([latitude, longitude]) {
		const { body } = await member.get(`/pressure?lat=${latitude}&lon=${longitude}`);
		return body.stationId ?? body.error.code;
	}

	it('reports the latest reading, its change and the readings from `since` on', async () => {
		await addStation('A', [50, 8], {
			40: 102_000,
			25: 101_500,
			2: 101_100,
			1: 101_000,
			'-0.5': 99_000,
		});
		const expected = {
			stationId: 'A',
			observedAt: '2026-03-15T11:00:00.000Z',
			pascals: 101_000,
			change24hPascals: -500,
			readings: [
				{ observedAt: '2026-03-14T11:00:00.000Z', pascals: 101_500 },
				{ observedAt: '2026-03-15T10:00:00.000Z', pascals: 101_100 },
				{ observedAt: '2026-03-15T11:00:00.000Z', pascals: 101_000 },
			],
		};
		for (const query of ['', '&since=', '&since=2026-03-14T03:00:00-08:00'])
			assert.deepEqual(await getBody(member, `/pressure?lat=50&lon=8${query}`), expected);
		for (const [year, expectedCount] of [
			[2000, 4],
			[2100, 0],
		]) {
			const report = await getBody(member, `/pressure?lat=50&lon=8&since=${year}-01-01T00:00:00Z`);
			assert.deepEqual([report.pascals, report.readings.length], [101_000, expectedCount]);
		}
	});

	it('takes the nearest station that has a reading under 3 hours old', async () => {
		await addStation('STALE', [60, 10], { 3: 101_000 });
		await addStation('NORTH', [60.5, 10]);
		await addStation('WEST', [60, 9.2], { 2.99: 101_000 });
		assert.equal(await findStationId([60, 10]), 'WEST');
	});

	it('covers 100 km, across the antimeridian and the pole too', async () => {
		await addStation('EQUATOR', [0, 0]);
		await addStation('FIJI', [-16.7, -179.9]);
		await addStation('POLE', [-89.7, 170]);
		for (const [position, expected] of [
			[[0.89, 0], 'EQUATOR'],
			[[0.9, 0], 'no_coverage'],
			[[0.7, -0.7], 'no_coverage'],
			[[-16.7, 179.8], 'FIJI'],
			[[-16.7, 180], 'FIJI'],
			[[-89.7, -10], 'POLE'],
		]) {
			assert.equal(await findStationId(position), expected, String(position));
		}
		assertErrorResponse(await member.get('/pressure?lat=30&lon=30'), 404, 'no_coverage');
	});

	it('compares with the reading of the same station nearest to 24 hours earlier, within 2 hours', async () => {
		await addStation('NEAREST', [10, 0], { 26.5: 100_100, 24: 100_200, 23: 100_300, 1: 101_000 });
		await addStation('LIMIT', [20, 0], { 28.9: 100_000, 2.9: 101_000 });
		await addStation('GAP', [30, 0], { 27.1: 100_000, 22.9: 100_000, 1: 101_000 });
		await addStation('NEIGHBOR', [30.1, 0], { 25: 102_000, 1: 101_000 });
		const getChange = async (latitude) =>
			(await getBody(member, `/pressure?lat=${latitude}&lon=0`)).change24hPascals;
		assert.deepEqual(await Promise.all([10, 20, 30].map(getChange)), [800, 1000, null]);
	});

	it('refuses invalid parameters and a missing token', async () => {
		for (const query of [
			'',
			'lat=&lon=',
			'lat=91&lon=0',
			'lat=0&lon=-181',
			'lat=NaN&lon=0',
			'lat=1&lat=2&lon=0',
			'lat=0&lon=0&since=yesterday',
			'lat=0&lon=0&since=0000-01-01T00:00:00Z',
		]) {
			assertErrorResponse(await member.get(`/pressure?${query}`), 400, 'invalid_request');
		}
		assert.equal((await server.client.get('/pressure?lat=0&lon=0')).status, 401);
	});
});
