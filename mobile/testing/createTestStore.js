import { randomUUID } from 'node:crypto';
import { openDatabase } from '@/database/openDatabase';
import { createTrackingStore } from '@/database/trackingStore';
import { createSqliteConnection } from './createSqliteConnection';

/**
 * Creates a tracking store on an in-memory SQLite database. Assign `clock.nowMs` to move time.
 *
 * @param {{ now?: string }} [options] - The initial event time.
 * @returns {Promise<{ store: object, database: object, clock: object }>}
 */
export async function createTestStore({ now = '2026-06-15T12:00:00Z' } = {}) {
	const clock = { nowMs: Date.parse(now), now: () => clock.nowMs };
	const database = await openDatabase(createSqliteConnection());
	const store = createTrackingStore({ database, clock, generateUuid: randomUUID });
	return { store, database, clock };
}
