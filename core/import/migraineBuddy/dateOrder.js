import { DAY_MS, toEpochMs } from '../../time/index.js';
import { ImportError } from '../ImportError.js';
import { DATE_ORDERS, parseStart } from './startTimes.js';

const HYPHENATED_DATE_PATTERN = /\d-\d\d?-\d/;

const getYearFirstMs = ({ ymd }) => ymd;
const getYearLastMs = ({ dmy, mdy }) => dmy ?? mdy;

function getSpanMs(timesMs) {
	const sortedTimesMs = [...timesMs].sort((first, second) => first - second);
	return sortedTimesMs.at(-1) - sortedTimesMs[0];
}

/**
 * Finds a start with two meanings in a file whose dates may begin with a two-digit year. Most
 * day-first dates are valid in that order too, so it must give at least as many past dates, and the
 * file must suggest it: by hyphens, or by dates that lie closer together in that order.
 */
function findYearFirstExample(starts, now) {
	// One day later, for any UTC offset.
	const maxMs = toEpochMs(now) + DAY_MS;
	const countPastDates = (getTimeMs) =>
		starts.filter((start) => (getTimeMs(start) ?? Infinity) <= maxMs).length;
	if (countPastDates(getYearFirstMs) < countPastDates(getYearLastMs)) return null;

	const ambiguousStarts = starts.filter(
		(start) => start.ymd !== null && ![null, start.ymd].includes(getYearLastMs(start)),
	);
	if (ambiguousStarts.length === 0) return null;
	const isSuggested =
		HYPHENATED_DATE_PATTERN.test(ambiguousStarts[0].value) ||
		getSpanMs(ambiguousStarts.map(getYearFirstMs)) < getSpanMs(ambiguousStarts.map(getYearLastMs));
	return isSuggested ? ambiguousStarts[0] : null;
}

function createAmbiguityError({ value, ...candidates }, dateOrders) {
	const datesByOrder = Object.fromEntries(
		dateOrders
			.filter((dateOrder) => candidates[dateOrder] !== null)
			.map((dateOrder) => [dateOrder, new Date(candidates[dateOrder]).toISOString().slice(0, 10)]),
	);
	return new ImportError(
		'ambiguous_date_order',
		`Started "${value}" is ${Object.values(datesByOrder).join(' or ')}; pass dateOrder`,
		{ value, ...datesByOrder },
	);
}

/**
 * Infers the date order from all `Started` cells of a file. It never assumes that a two-digit year
 * comes first.
 *
 * @param {string[]} values
 * @param {string} now
 * @returns {'dmy' | 'mdy' | null} Null when no cell has two meanings.
 * @throws {ImportError} `ambiguous_date_order`, when the year may come first, or when a cell has two
 *   meanings and the others prove neither order, or both. Its details give a cell and its dates.
 */
export function inferDateOrder(values, now) {
	const starts = values.map((value) => ({ value, ...parseStart(value) }));
	const yearFirstExample = findYearFirstExample(starts, now);
	if (yearFirstExample) throw createAmbiguityError(yearFirstExample, DATE_ORDERS);

	const provenOrders = new Set();
	let example = null;
	for (const start of starts) {
		const { dmy, mdy } = start;
		if (dmy === mdy) continue;
		if (dmy === null || mdy === null) provenOrders.add(dmy === null ? 'mdy' : 'dmy');
		else example ??= start;
	}
	if (!example) return null;
	if (provenOrders.size === 1) return [...provenOrders][0];
	throw createAmbiguityError(example, ['dmy', 'mdy']);
}
