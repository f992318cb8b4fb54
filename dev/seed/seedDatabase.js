import { flattenTrackingLog } from '@fernshade/core/records';
import { toEventTime } from '@fernshade/core/time';
import { generateTrackingLog } from './generateTrackingLog.js';
import { seedCommunity } from './seedCommunity.js';
import { seedMember } from './seedMember.js';
import { TEST_LOGINS } from './testLogins.js';

async function seedTestLogins(services) {
	const now = toEventTime(services.clock.now());
	for (const { email, profile, yearCount } of TEST_LOGINS) {
		const trackingLog = yearCount ? generateTrackingLog({ seed: email, now, yearCount }) : {};
		await seedMember(services, { email, profile, records: flattenTrackingLog(trackingLog) });
	}
}

/** Each step gets the server's services. `seedMember(services, { email })` finds a member. */
const SEED_STEPS = [seedTestLogins, seedCommunity];

/**
 * Runs, in order, each seed step that has not completed on this database.
 *
 * @param {object} services - The server's services.
 * @returns {Promise<void>}
 */
export async function seedDatabase(services) {
	const pool = services.database.$client;
	await pool.query('create table if not exists dev_seed_steps (name text primary key)');
	const { rows } = await pool.query('select name from dev_seed_steps');
	for (const runStep of SEED_STEPS) {
		if (rows.some(({ name }) => name === runStep.name)) continue;
		await runStep(services);
		await pool.query('insert into dev_seed_steps values ($1)', [runStep.name]);
	}
}
