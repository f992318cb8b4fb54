import { getSum } from '../collections/index.js';
import { toEpochMs } from '../time/index.js';

/**
 * Removes tombstones. A missing array counts as empty.
 *
 * @param {object[]} [records]
 * @returns {object[]} A new array.
 */
export function filterLiveRecords(records = []) {
	return records.filter((record) => !record.deleted);
}

/**
 * Orders strings by Unicode code point, which `<` does not do beyond U+FFFF.
 *
 * @param {string} first
 * @param {string} second
 * @returns {number}
 */
export function compareCodePoints(first, second) {
	let index = 0;
	while (index < first.length && first[index] === second[index]) index += 1;
	return (first.codePointAt(index) ?? -1) - (second.codePointAt(index) ?? -1);
}

/**
 * Returns the live records, oldest first. Equal instants are ordered by id, so that no result
 * depends on the input order.
 *
 * @param {object[] | undefined} records
 * @param {string} timeField - The name of an event-time field.
 * @returns {object[]}
 */
export function sortLiveRecords(records, timeField) {
	return filterLiveRecords(records)
		.map((record) => ({ record, epochMs: toEpochMs(record[timeField]) }))
		.sort(
			(first, second) =>
				first.epochMs - second.epochMs || compareCodePoints(first.record.id, second.record.id),
		)
		.map(({ record }) => record);
}

/**
 * Sorts entries in place by a count, highest first, and ties by `key`.
 *
 * @template {{ key: string }} T
 * @param {T[]} entries
 * @param {string} countField
 * @returns {T[]}
 */
export function sortByCount(entries, countField) {
	return entries.sort(
		(first, second) =>
			second[countField] - first[countField] || compareCodePoints(first.key, second.key),
	);
}

/**
 * Divides two numbers.
 *
 * @param {number} numerator
 * @param {number} denominator
 * @returns {number | null} Null when `denominator` is 0.
 */
export function getRatio(numerator, denominator) {
	return denominator === 0 ? null : numerator / denominator;
}

/**
 * Returns the arithmetic mean.
 *
 * @param {number[]} values
 * @returns {number | null} Null for an empty array.
 */
export function getMean(values) {
	return getRatio(getSum(values), values.length);
}

/**
 * Returns the median; for an even count, the mean of the two middle values.
 *
 * @param {number[]} values
 * @returns {number | null} Null for an empty array.
 */
export function getMedian(values) {
	if (values.length === 0) return null;
	const sortedValues = [...values].sort((first, second) => first - second);
	const middleIndex = (values.length - 1) / 2;
	return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}
