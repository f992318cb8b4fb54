import { DAY_MS, HOUR_MS } from '@fernshade/core/time';
import { storeReadings } from '@fernshade/server/pressure/storeReadings.js';
import { DEV_POSITION } from '../position.js';
import { createPressureModel } from './trackingLog/pressure.js';

const HISTORY_MS = 30 * DAY_MS;
const STATIONS = [0.05, 0.3, -0.5].map((offsetDegrees, index) => ({
	stationId: `DEV-${index + 1}`,
	latitude: DEV_POSITION.latitude + offsetDegrees,
	longitude: DEV_POSITION.longitude + offsetDegrees,
}));

/**
 * Stores hourly readings, up to now, for synthetic stations around `DEV_POSITION`. A reading depends
 * only on its time, so each run continues the curve of the previous one.
 *
 * @param {object} services - The server's services.
 * @returns {Promise<void>}
 */
export async function refreshSyntheticStations(services) {
	const { getPascals } = createPressureModel('stations');
	const latestMs = Math.floor(services.clock.now() / HOUR_MS) * HOUR_MS;
	const readings = Array.from({ length: HISTORY_MS / HOUR_MS }, (_, hoursAgo) => {
		const observedAt = new Date(latestMs - hoursAgo * HOUR_MS);
		const pascals = getPascals(observedAt.getTime());
		return STATIONS.map((station) => ({ ...station, observedAt, pascals }));
	});
	await storeReadings(services, readings.flat());
}
