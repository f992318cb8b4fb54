import { eventTimeSchema } from '@fernshade/core/schemas';

const PASCALS_PER_INCH_OF_MERCURY = 3386.389;
const MIN_PASCALS = 85_000;
const MAX_PASCALS = 109_000;

const STATION_ID_PATTERN = /^[A-Z0-9][A-Z0-9_-]{0,31}$/;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(E[+-]?\d+)?$/;
const TIME_PATTERN =
	/^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d(?:\.\d+)?)? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/;
// Some stations omit the space before the group.
const Q_GROUP_PATTERN = /(?<![A-Z])Q(\d{4})(?!\d)/;

// No value of these columns reaches 1,000, so a comma can only be a decimal separator.
const parseDecimal = (text) => (DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN);

/** METAR times are in UTC, so one without an offset is not ambiguous. */
function parseObservationTime(text) {
	const [, date, time, seconds = ':00', offsetHours = '+00', offsetMinutes = '00'] =
		TIME_PATTERN.exec(text) ?? [];
	const eventTime = `${date}T${time}${seconds}${offsetHours}:${offsetMinutes}`;
	return eventTimeSchema.safeParse(eventTime).success ? new Date(eventTime) : null;
}

const skipRow = (reason, value) => ({ reason, value });

/** Prefers the Q group, because rounded inches turn an exact drop of 5 hPa into 4.74. */
function parseAltimeter({ raw_text: rawText, altim_in_hg: inchesText }) {
	const [qGroup, hectopascals] = Q_GROUP_PATTERN.exec(rawText.split('RMK')[0]) ?? [];
	const inches = inchesText === '' ? 0 : parseDecimal(inchesText);
	if (!qGroup && inches === 0) return skipRow('no altimeter setting');

	const pascals = qGroup ? hectopascals * 100 : Math.round(inches * PASCALS_PER_INCH_OF_MERCURY);
	if (Number.isNaN(pascals)) return skipRow('altim_in_hg is not a number', inchesText);
	if (pascals < MIN_PASCALS || pascals > MAX_PASCALS) {
		const reason = `pressure outside ${MIN_PASCALS / 100}–${MAX_PASCALS / 100} hPa`;
		return skipRow(reason, qGroup ?? inchesText);
	}
	return { pascals };
}

/**
 * Reads the station, time and altimeter setting of one METAR row.
 *
 * @param {Record<string, string>} row - Trimmed, upper-case cells by column name.
 * @returns {{ reading: import('./storeReadings.js').StationReading } | { reason: string, value?: string }}
 */
export function parseMetarRow(row) {
	const { station_id: stationId, observation_time: timeText } = row;
	if (!STATION_ID_PATTERN.test(stationId)) return skipRow('invalid station_id', stationId);

	const observedAt = parseObservationTime(timeText);
	if (!observedAt) return skipRow('observation_time is not YYYY-MM-DDThh:mm:ssZ', timeText);

	const [latitude, longitude] = [row.latitude, row.longitude].map(parseDecimal);
	// The marker -99.99 is out of range as a latitude; as a longitude it is valid.
	if (!(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180))
		return skipRow('unknown position', `${row.latitude} ${row.longitude}`.trim());

	const { pascals, ...skippedRow } = parseAltimeter(row);
	return pascals
		? { reading: { stationId, latitude, longitude, observedAt, pascals } }
		: skippedRow;
}
