import { pressureReportSchema } from '@fernshade/core/schemas';
import { HOUR_MS, toEpochMs } from '@fernshade/core/time';
import { fetchPressure } from '@/api/pressure';
import { getValue, setValue } from '@/database/keyValueRepository';
import { addMissingReadings, findLatestReading } from '@/database/pressureRepository';
import { getCheckpoint } from '@/database/syncRepository';
import { getIntervalStartMs, selectReadingsToStore, summarizeReport } from './pressureReport';

const STATE_KEY = 'pressure';
const REQUEST_INTERVAL_MS = HOUR_MS;
// The 24 hours before a reading that may itself be 3 hours old, and an hour for a fast clock.
const MIN_HISTORY_MS = 28 * HOUR_MS;

/**
 * @typedef {object} PressureState
 * @property {'available' | 'locationOff' | 'noPosition' | 'noCoverage' | 'offline' | 'failed'} status
 * @property {number} [requestedAtMs]
 * @property {object} [summary] - From `summarizeReport`, when available.
 */

async function saveState(database, state) {
	await database.transaction((transaction) => setValue(transaction, STATE_KEY, state));
	return state;
}

/** Without a fix, as is common indoors, the position of the previous request stands in. */
async function findPosition(location, profileStore) {
	try {
		return await location.getPosition();
	} catch {
		const { locationLat: latitude, locationLon: longitude } = profileStore.getState().profile;
		return latitude === null || longitude === null ? null : { latitude, longitude };
	}
}

async function savePosition(profileStore, { latitude, longitude }) {
	const { profile, updateProfile } = profileStore.getState();
	if (profile.locationLat !== latitude || profile.locationLon !== longitude)
		await updateProfile({ locationLat: latitude, locationLon: longitude });
}

async function requestReport({ apiClient, database, trackingStore }, position, requestedAtMs) {
	const { hasCompletedFirstPull } = await database.read(getCheckpoint);
	const latestReading = await database.read(findLatestReading);
	const sinceMs = Math.min(
		requestedAtMs - MIN_HISTORY_MS,
		latestReading ? toEpochMs(latestReading.observedAt) : Infinity,
	);
	// Saved first, so that a request counts even if it fails or the app is closed during it.
	await saveState(database, { status: 'failed', requestedAtMs });
	let report;
	try {
		// Whole intervals, so that overlapping responses yield the same samples.
		const since = new Date(getIntervalStartMs(sinceMs)).toISOString();
		report = pressureReportSchema.parse(await fetchPressure(apiClient, { ...position, since }));
	} catch (error) {
		if (error.code !== 'no_coverage') throw error;
		return saveState(database, { status: 'noCoverage', requestedAtMs });
	}

	const summary = summarizeReport(report);
	const state = await saveState(database, { status: 'available', requestedAtMs, summary });
	// The account's latest reading may still be on the server; storing now would hide the gap after it.
	if (!hasCompletedFirstPull) return state;
	const isSameStation = latestReading?.stationId === report.stationId;
	await addMissingReadings(
		database,
		report.stationId,
		selectReadingsToStore(report, { isSameStation }),
	);
	trackingStore.notify('local');
	return state;
}

/**
 * Returns the pressure state, after asking the server and storing its readings if the device's last
 * request is an hour old. It never asks for permission.
 *
 * @param {object} account - From `openAccount`.
 * @param {{ clock: object, location: object, isOnline: boolean }} device
 * @returns {Promise<PressureState>} Rejects when the request fails.
 */
export async function refreshPressure(account, { clock, location, isOnline }) {
	const { database, profileStore } = account;
	const isEnabled = () => profileStore.getState().profile.locationEnabled;
	if (!isEnabled() || !(await location.hasPermission())) {
		// A permission revoked in the phone's settings also clears the coordinates.
		await savePosition(profileStore, { latitude: null, longitude: null });
		return { status: 'locationOff' };
	}

	const state = await database.read((reader) => getValue(reader, STATE_KEY));
	// The absolute value keeps a clock that was set back from blocking requests.
	if (state && Math.abs(clock.now() - state.requestedAtMs) < REQUEST_INTERVAL_MS) return state;
	if (!isOnline) return state?.summary ? state : { status: 'offline' };

	const position = await findPosition(location, profileStore);
	// The member may have turned location off while the fix was pending.
	if (!isEnabled()) return { status: 'locationOff' };
	if (!position) return { status: 'noPosition' };
	await savePosition(profileStore, position);
	return requestReport(account, position, clock.now());
}
