import { randomUUID } from 'node:crypto';
import { flattenTrackingLog } from '@fernshade/core/records';
import { HOUR_MS, toEventTime } from '@fernshade/core/time';
import { generateTrackingLog } from '../../dev/seed/generateTrackingLog.js';

/** Calls the preview's API, as `member` when given, and returns the JSON body. A failure throws. */
export async function callApi(member, method, path, body) {
	const response = await fetch(process.env.PREVIEW_API_URL + path, {
		method,
		headers: {
			'Content-Type': 'application/json',
			...(member && { Authorization: `Bearer ${member.token}` }),
		},
		body: JSON.stringify(body),
	});
	const text = await response.text();
	if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
	return text ? JSON.parse(text) : null;
}

/**
 * Creates a member with a session. An existing `email` gets a further session, as a second device.
 *
 * @param {{ email?: string, profile?: object, records?: object[], isModerator?: boolean }} [options]
 * @returns {Promise<{ email: string, token: string, user: object }>}
 */
export function createMember(options = {}) {
	return callApi(null, 'POST', '/dev/members', options);
}

/** Returns the event time `hourCount` hours before now. */
export const getTimeHoursAgo = (hourCount) =>
	toEventTime(Math.round(Date.now() - hourCount * HOUR_MS));

/** Builds a live record for `createMember`. */
export function buildRecord(type, fields) {
	return {
		type,
		id: randomUUID(),
		updatedAt: '2020-01-01T00:00:00.000Z',
		deleted: false,
		...fields,
	};
}

/** Generates the records of a realistic log that ends today. */
export function generateRecords({ yearCount = 1, seed = 1 } = {}) {
	if (yearCount === 0) return [];
	return flattenTrackingLog(generateTrackingLog({ seed, yearCount, now: getTimeHoursAgo(0) }));
}
