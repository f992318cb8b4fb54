export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * Splits a duration into whole hours and remaining whole minutes. A negative duration is zero.
 *
 * @param {number} durationMs
 * @returns {{ hours: number, minutes: number }}
 */
export function splitDuration(durationMs) {
	const totalMinutes = Math.floor(Math.max(0, durationMs) / MINUTE_MS);
	return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}
