import { DAY_MS, HOUR_MS, MINUTE_MS, toEpochMs, toEventTime } from '../../time/index.js';
import { createCellError, parseInteger } from './cells.js';
import { parseStart } from './startTimes.js';

const MAX_OFFSET_MINUTES = 14 * 60;
/** `00h 00m` means under a minute, and an attack must end after it starts. */
const MIN_DURATION_MS = 1000;

const ONGOING_PATTERN = /^ongoing *(?:\n|$)/i;
const UNIT_DURATION_PATTERN =
	/^(?=\d)(?:(\d{1,4}) ?d(?:ays?)?\s{0,3})?(?:(\d{1,5}) ?h(?:ours?|rs?)?\s{0,3})?(?:(\d{1,6}) ?m(?:inutes?|ins?)?)? *(?:\n|$)/i;
const CLOCK_DURATION_PATTERN = /^()(\d{1,5}):([0-5]\d)(?::\d\d)?$/;

function parseDuration(value) {
	if (ONGOING_PATTERN.test(value)) return null;
	const match = UNIT_DURATION_PATTERN.exec(value) ?? CLOCK_DURATION_PATTERN.exec(value);
	if (!match) throw createCellError(value ? 'invalid_duration' : 'missing_duration', value);
	const [days, hours, minutes] = match.slice(1).map((digits) => Number(digits ?? 0));
	return Math.max(days * DAY_MS + hours * HOUR_MS + minutes * MINUTE_MS, MIN_DURATION_MS);
}

function parseOffset(value) {
	if (value === '') return null;
	const offsetMinutes = parseInteger(value);
	if (Math.abs(offsetMinutes) <= MAX_OFFSET_MINUTES) return offsetMinutes;
	throw createCellError('invalid_offset', value);
}

// Starting from the previous day's offset selects the first of two repeated daylight-saving hours.
function getWallClockOffset(wallClockMs, getUtcOffsetMinutes) {
	return getUtcOffsetMinutes(wallClockMs - getUtcOffsetMinutes(wallClockMs - DAY_MS) * MINUTE_MS);
}

/**
 * Reads the start and end of an attack from its row.
 *
 * @param {(header: string) => string} getCell
 * @param {import('../parseImportText.js').ImportOptions} options
 * @returns {{ startAt: string, endAt: string | null }} `endAt` is null for `Ongoing`.
 * @throws {import('../ImportError.js').ImportError} With the reason to skip the row.
 */
export function parseAttackWindow(getCell, { now, getUtcOffsetMinutes, dateOrder }) {
	const started = getCell('Started');
	const candidates = parseStart(started);
	const wallClockMs = dateOrder ? candidates[dateOrder] : (candidates.dmy ?? candidates.mdy);
	if (wallClockMs === null || Math.abs(candidates.offsetMinutes) > MAX_OFFSET_MINUTES) {
		throw createCellError('invalid_date', started);
	}

	const statedOffset = parseOffset(getCell('Start UTC Offset (min)')) ?? candidates.offsetMinutes;
	const startOffset = statedOffset ?? getWallClockOffset(wallClockMs, getUtcOffsetMinutes);
	const startMs = wallClockMs - startOffset * MINUTE_MS;
	const durationMs = parseDuration(getCell('Lasted'));
	const endMs = startMs + (durationMs ?? 0);
	if (endMs > toEpochMs(now)) throw createCellError('future_time', started);

	const startAt = toEventTime(startMs, startOffset);
	if (durationMs === null) return { startAt, endAt: null };
	const endOffset =
		parseOffset(getCell('End UTC Offset (min)')) ?? statedOffset ?? getUtcOffsetMinutes(endMs);
	return { startAt, endAt: toEventTime(endMs, endOffset) };
}
