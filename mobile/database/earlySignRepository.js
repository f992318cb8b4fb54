import { EARLY_SIGN_WINDOW_MS, resolveEarlySigns } from '@fernshade/core/statistics';
import { toEpochMs } from '@fernshade/core/time';
import { and, between, eq, gt } from 'drizzle-orm';
import { findRecord, selectRecords } from './recordRepository';
import { records } from './tables';

/** Adds `outcome`, `attackId` and `leadTimeMs` to early signs, which must be oldest first. */
async function addOutcomes(reader, earlySigns, now) {
	if (earlySigns.length === 0) return [];
	const startMs = toEpochMs(earlySigns[0].at);
	const endMs = toEpochMs(earlySigns.at(-1).at) + EARLY_SIGN_WINDOW_MS;
	const attacks = await selectRecords(
		reader,
		and(eq(records.type, 'attack'), between(records.startMs, startMs, endMs)),
	);
	const outcomes = resolveEarlySigns({ attacks, earlySigns }, { now });
	return earlySigns.map((sign, index) => ({ ...sign, ...outcomes[index] }));
}

/**
 * Loads an early sign with its outcome.
 *
 * @param {object} reader
 * @param {{ signId: string, now: string }} params
 * @returns {Promise<object | null>} Null when the sign is missing or deleted.
 */
export async function loadEarlySign(reader, { signId, now }) {
	const sign = await findRecord(reader, String(signId));
	return sign?.type === 'earlySign' ? (await addOutcomes(reader, [sign], now))[0] : null;
}

/**
 * Loads the early signs whose outcome is pending, newest first.
 *
 * @param {object} reader
 * @param {{ now: string }} params
 * @returns {Promise<{ signs: object[], now: string }>}
 */
export async function loadPendingSigns(reader, { now }) {
	const recentSigns = await selectRecords(
		reader,
		and(eq(records.type, 'earlySign'), gt(records.startMs, toEpochMs(now) - EARLY_SIGN_WINDOW_MS)),
	);
	const signs = await addOutcomes(reader, recentSigns, now);
	return { signs: signs.filter(({ outcome }) => outcome === 'pending').reverse(), now };
}
