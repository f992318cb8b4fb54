import { listRecords } from '@/database/recordRepository';
import { upsertRecords } from '@/database/recordRows';
import { createTestStore } from './createTestStore';

/**
 * Creates a test store that holds `records`. `load(loader, params)` calls a loader as
 * `useTrackingQuery` does, and `listStored(type)` lists the live records of a type.
 *
 * @param {object[]} records
 * @param {string} now - An event time.
 * @returns {Promise<{ store: object, clock: object, load: Function, listStored: Function }>}
 */
export async function createSeededStore(records, now) {
	const { store, database, clock } = await createTestStore({ now });
	await database.transaction((transaction) => upsertRecords(transaction, records));
	return {
		store,
		clock,
		load: (loader, params) => store.read((reader) => loader(reader, { now, ...params })),
		listStored: (type) => store.read((reader) => listRecords(reader, type)),
	};
}
