import { sql } from 'drizzle-orm';

/**
 * Runs a write to the pressure tables in a transaction, one at a time across processes: all of them
 * load the same feed, and would otherwise deadlock or keep two readings of one interval.
 *
 * @template T
 * @param {object} database
 * @param {(transaction: object) => Promise<T>} operation
 * @returns {Promise<T>}
 */
export function runPressureWrite(database, operation) {
	return database.transaction(async (transaction) => {
		await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('pressure'))`);
		return operation(transaction);
	});
}
