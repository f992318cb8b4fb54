import { toEpochMs, toEventTime } from '@fernshade/core/time';
import { loadCheckInPlan } from '@/database/checkInRepository';
import { buildCheckInNotification, CHECK_IN_ID_PREFIX, getCheckInId } from './notificationContent';

/**
 * Creates `scheduleCheckIns`, which makes the device's check-in notifications match the log. Each
 * is a one-time trigger: a repeating one cannot skip a day, and on Android repeats every 24 hours
 * whatever the wall clock does. Calls must not overlap.
 *
 * @param {{ notifications: object, clock: { now: () => number }, database: object }} dependencies
 * @returns {(options: { isPermitted: boolean, isSilent: boolean }) => Promise<void>}
 */
export function createCheckInScheduler({ notifications, clock, database }) {
	// Not persisted: a force-stop clears Android's alarms while Notifee still lists them, so each
	// process sets every trigger once.
	const isSilentById = new Map();

	return async function scheduleCheckIns({ isPermitted, isSilent }) {
		const { dueAt, upcomingTimes } = isPermitted
			? await database.read((reader) => loadCheckInPlan(reader, { now: toEventTime(clock.now()) }))
			: { dueAt: null, upcomingTimes: [] };

		// The due check-in's inexact alarm may not have fired yet. It is kept, unless it is audible
		// and `isSilent` is set.
		const expectedIds = upcomingTimes.map(getCheckInId);
		const dueId = dueAt && getCheckInId(dueAt);
		if (dueId && !(isSilent && isSilentById.get(dueId) === false)) expectedIds.push(dueId);

		const existingIds = await notifications.listIds();
		const staleIds = existingIds.filter(
			(id) => id.startsWith(CHECK_IN_ID_PREFIX) && !expectedIds.includes(id),
		);
		if (staleIds.length > 0) await notifications.cancel(staleIds);

		for (const eventTime of upcomingTimes) {
			const id = getCheckInId(eventTime);
			const epochMs = toEpochMs(eventTime);
			const isCurrent = existingIds.includes(id) && isSilentById.get(id) === isSilent;
			if (isCurrent || epochMs <= clock.now()) continue;
			await notifications.schedule(buildCheckInNotification(eventTime, { isSilent }), epochMs);
			isSilentById.set(id, isSilent);
		}
	};
}
