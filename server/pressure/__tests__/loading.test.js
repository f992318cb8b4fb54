import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, beforeEach, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { getLatestPressureDrop } from '@fernshade/core/statistics';
import { HOUR_MS } from '@fernshade/core/time';
import { runAdminCommand } from '../../admin/runAdminCommand.js';
import {
	buildStationReadings,
	getBody,
	METAR_HEADER,
	startTestServer,
} from '../../testing/index.js';
import { MAX_FILE_BYTES } from '../importMetarFile.js';
import { loadPressureFeed } from '../loadPressureFeed.js';
import { deleteExpiredReadings } from '../retention.js';
import { storeReadings } from '../storeReadings.js';
import { pressureReadings, pressureStations } from '../tables.js';

const NOW_MS = Date.parse('2026-03-15T12:00:00Z');
const STATION = { stationId: 'XAAA', latitude: 50, longitude: 8 };
const METAR_TEXT = `${METAR_HEADER}
XAAA 141150Z Q1015,XAAA,2026-03-14T11:50:00Z,50,8,29.97,100
XAAA 151150Z Q1010,XAAA,2026-03-15T11:50:00Z,50,8,29.83,100
XBBB 151150Z,XBBB,2026-03-15T11:50:00Z,51,8,0.00,100
XCCC 151150Z Q1010,XCCC,2025-02-15T11:50:00Z,52,8,29.83,100
XDDD 161150Z Q1010,XDDD,2026-03-16T11:50:00Z,53,8,29.83,100
`;

let server;
before(async () => {
	server = await startTestServer();
});
after(() => server.close());

async function resetServer() {
	server.clock.setTime(NOW_MS);
	await server.database.delete(pressureStations);
}

const addReadings = (pascalsByHoursAgo, station = STATION) =>
	storeReadings(server, buildStationReadings(station, NOW_MS, pascalsByHoursAgo));

async function getPascalsByHoursAgo() {
	const rows = await server.database.select().from(pressureReadings);
	return Object.fromEntries(
		rows.map(({ observedAt, pascals }) => [(NOW_MS - observedAt) / HOUR_MS, pascals]),
	);
}

describe('storeReadings', () => {
	beforeEach(resetServer);

	it('applies a correction, and keeps the position of the latest reading', async () => {
		await addReadings({ 1: 105_100 });
		assert.equal(await addReadings({ 1: 101_500 }), 1);
		await addReadings({ 30: 101_000 }, { ...STATION, latitude: 10 });
		assert.deepEqual(await getPascalsByHoursAgo(), { 30: 101_000, 1: 101_500 });
		assert.equal((await server.database.select().from(pressureStations))[0].latitude, 50);
	});

	it('stores one old reading per interval, whatever repeats or runs concurrently', async () => {
		const readings = buildStationReadings(STATION, NOW_MS, {
			60: 100_000,
			59: 100_000,
			58: 100_000,
		});
		const counts = await Promise.all(
			readings.map((reading) => storeReadings(server, [reading, reading])),
		);
		assert.deepEqual(counts.sort(), [0, 0, 1]);
		assert.equal(await storeReadings(server, readings), 0);
	});
});

describe('deleteExpiredReadings', () => {
	beforeEach(resetServer);

	it('thins after 48 hours, and deletes readings and stations after 13 months', async () => {
		await addReadings(
			Object.fromEntries([6, 5, 4, 3, 2, 1].map((hoursAgo) => [hoursAgo, 100_000])),
		);
		for (const [time, expectedHours] of [
			['2026-03-17T07:00:00Z', [1, 2, 3, 4, 5, 6]],
			['2026-03-17T10:00:00Z', [1, 2, 3, 6]],
			['2027-04-15T06:00:00Z', [3, 6]],
			['2027-04-15T07:00:00Z', [3]],
			['2027-04-16T00:00:00Z', []],
		]) {
			server.clock.setTime(time);
			await deleteExpiredReadings(server);
			assert.deepEqual(Object.keys(await getPascalsByHoursAgo()).map(Number), expectedHours, time);
		}
		assert.deepEqual(await server.database.select().from(pressureStations), []);
	});
});

describe('importPressureCommand', () => {
	let directory;
	before(async () => {
		directory = await mkdtemp(path.join(tmpdir(), 'fernshade-pressure-'));
	});
	beforeEach(resetServer);
	after(() => rm(directory, { recursive: true }));

	async function importFiles(contentsByName) {
		for (const [name, content] of Object.entries(contentsByName))
			if (content !== null) await writeFile(path.join(directory, name), content);
		const environment = { DATABASE_URL: server.databaseUrl, INIT_CWD: directory };
		return runAdminCommand(['import-pressure', ...Object.keys(contentsByName)], {
			environment,
			clock: server.clock,
		});
	}

	it('loads plain and compressed files idempotently, and reports each skipped row', async () => {
		const skippedLines = [
			'  1 no altimeter setting (first on line 4)',
			'  1 older than 13 months (first on line 5: "2025-02-15T11:50:00.000Z")',
			'  1 observed in the future (first on line 6: "2026-03-16T11:50:00.000Z")',
		];
		const output = await importFiles({ 'a.csv.gz': gzipSync(METAR_TEXT), 'a.csv': METAR_TEXT });
		assert.deepEqual(output.split('\n'), [
			'a.csv.gz: 2 loaded, 3 skipped',
			...skippedLines,
			'a.csv: 0 loaded, 5 skipped',
			...skippedLines,
			'  2 already stored or thinned',
		]);
	});

	it('serves Q1015 then Q1010 as a drop', async () => {
		await importFiles({ 'a.csv': METAR_TEXT });
		const { change24hPascals, readings } = await getBody(
			await server.signIn(),
			'/pressure?lat=50&lon=8',
		);
		assert.equal(change24hPascals, -500);
		assert.equal(getLatestPressureDrop(readings).hasDrop, true);
	});

	it('names each unusable file, and still loads the others', async () => {
		await assert.rejects(importFiles({}), /at least one FILE/);
		const files = {
			'missing.csv': null,
			'cut.csv.gz': gzipSync(METAR_TEXT).subarray(0, 50),
			'large.csv.gz': gzipSync(Buffer.alloc(MAX_FILE_BYTES + 1)),
			'a.csv': METAR_TEXT,
		};
		await assert.rejects(
			importFiles(files),
			/missing.csv: .*ENOENT.*\ncut.csv.gz: .*Invalid gzip.*\nlarge.csv.gz: .*exceeds.*\na.csv: 2 loaded/,
		);
	});
});

describe('loadPressureFeed', () => {
	const feedServer = http.createServer((request, response) => {
		if (request.url === '/metars.csv.gz') response.end(gzipSync(METAR_TEXT));
		else if (request.url === '/page') response.end('<html>Maintenance</html>');
		else if (request.url === '/stalled') response.write(METAR_HEADER);
		else response.writeHead(503).end();
	});
	before(() => once(feedServer.listen(0, '127.0.0.1'), 'listening'));
	beforeEach(resetServer);
	after(() => feedServer.close().closeAllConnections());

	function loadFeed(feedPath, { signal } = new AbortController()) {
		const pressureFeedUrl = feedPath && `http://127.0.0.1:${feedServer.address().port}${feedPath}`;
		return loadPressureFeed({ ...server, config: { pressureFeedUrl } }, { signal });
	}

	it('makes no request without a feed address', async ({ mock }) => {
		const fetchSpy = mock.method(globalThis, 'fetch', () => {});
		await loadFeed(undefined);
		assert.equal(fetchSpy.mock.callCount(), 0);
	});

	it('loads the feed, and keeps its readings through later failures', async () => {
		await loadFeed('/metars.csv.gz');
		assert.match(server.logLines.at(-1), /"loadedCount":2,"skippedCount":3/);
		await assert.rejects(loadFeed('/unavailable'), { code: 'feed_status', responseCode: 503 });
		await assert.rejects(loadFeed('/page'), { code: 'missing_columns' });
		assert.deepEqual(Object.values(await getPascalsByHoursAgo()).sort(), [101_000, 101_500]);
	});

	it('ends a stalled download at shutdown', async () => {
		const abortController = new AbortController();
		feedServer.once('request', () => abortController.abort());
		await loadFeed('/stalled', abortController);
		assert.deepEqual(await getPascalsByHoursAgo(), {});
	});
});
