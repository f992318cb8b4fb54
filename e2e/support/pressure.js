import { randomInt, randomUUID } from 'node:crypto';
import { buildStationReadings } from '../../server/testing/pressure.js';
import { callApi, createMember } from './api.js';

/**
 * Stores a station's readings on the preview's server, by default at a random position.
 *
 * @param {Record<number, number>} pascalsByHoursAgo
 * @param {{ stationId?: string, latitude?: number, longitude?: number }} [fields]
 * @returns {Promise<{ stationId: string, latitude: number, longitude: number }>}
 */
export async function addStationReadings(pascalsByHoursAgo, fields) {
	const station = {
		stationId: randomUUID(),
		latitude: randomInt(-600, 0) / 10,
		longitude: randomInt(-1800, 1800) / 10,
		...fields,
	};
	const readings = buildStationReadings(station, Date.now(), pascalsByHoursAgo);
	await callApi(null, 'POST', '/dev/pressure-readings', { readings });
	return station;
}

/** Opens the app for a new member whose device reports `position`. Location is on by default. */
export async function openAppAt(
	openApp,
	{ latitude, longitude },
	{ profile = { locationEnabled: true }, records, ...options } = {},
) {
	const member = await createMember({ profile, records });
	const beforeLoad = (page) =>
		page.addInitScript((fernshadePosition) => Object.assign(globalThis, { fernshadePosition }), {
			latitude,
			longitude,
		});
	return { member, page: await openApp(member, { beforeLoad, ...options }) };
}
