// The fixtures hold the same log in each released format. They are never regenerated.
import { readFileSync } from 'node:fs';
import { parseImportText } from '@fernshade/core/import';
import { flattenTrackingLog } from '@fernshade/core/records';
import Database from 'better-sqlite3';
import { createSqliteConnection } from '@/testing/createSqliteConnection';
import { openDatabase } from '../openDatabase';
import { listRecords } from '../recordRepository';
import { syncQueue } from '../tables';

const readFixture = (fileName) => readFileSync(`${__dirname}/fixtures/${fileName}`, 'utf8');

function omitDerivedFields({ earlySignId, outcome, ...record }) {
	if (record.type === 'earlySign') delete record.attackId;
	return record;
}

const exportText = readFixture('export-version-1.json');
const expectedRecords = flattenTrackingLog(JSON.parse(exportText)).map(omitDerivedFields);

function openScript(script) {
	return openDatabase(createSqliteConnection(new Database(':memory:').exec(script)));
}

describe('openDatabase', () => {
	it('opens a version 1 database with its records and its sync queue', async () => {
		const database = await openScript(readFixture('database-version-1.sql'));
		for (const record of expectedRecords) {
			expect(await database.read((reader) => listRecords(reader, record.type))).toMatchObject([
				record,
			]);
		}
		expect(await database.read((reader) => reader.select().from(syncQueue))).toHaveLength(10);
	});

	it('refuses a database from a later release', async () => {
		await expect(openScript('pragma user_version = 999')).rejects.toThrow('user_version 999');
	});
});

describe('parseImportText', () => {
	it('reads every record of a version 1 export', () => {
		const { trackingLog, skippedRows } = parseImportText(exportText, {
			now: '2030-01-01T00:00:00Z',
		});
		expect(skippedRows).toEqual([]);
		expect(expectedRecords).toHaveLength(10);
		expect(flattenTrackingLog(trackingLog)).toMatchObject(expectedRecords);
	});
});
