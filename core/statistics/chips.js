import { getNameKey, isBuiltInChip, normalizeChip } from '../catalogs/index.js';
import { sortByCount } from './aggregation.js';

/**
 * Groups records by the name key of each of their chips. A record joins a group once.
 *
 * @template T
 * @param {T[]} records
 * @param {(record: T) => string[] | undefined} getChips
 * @returns {{ key: string, chip: string, records: T[] }[]} `chip` is a built-in key or the first
 *   spelling of a custom chip.
 */
export function groupByChip(records, getChips) {
	const groups = new Map();
	for (const record of records) {
		for (const storedChip of getChips(record) ?? []) {
			const key = isBuiltInChip(storedChip) ? storedChip : getNameKey(normalizeChip(storedChip));
			if (!groups.has(key)) {
				groups.set(key, { key, chip: isBuiltInChip(key) ? key : storedChip.trim(), records: [] });
			}
			const group = groups.get(key);
			if (group.records.at(-1) !== record) group.records.push(record);
		}
	}
	return [...groups.values()];
}

/**
 * Ranks chips by the number of attacks that have them.
 *
 * @param {object[]} attacks
 * @param {(attack: object) => string[] | undefined} getChips
 * @returns {import('./types.js').ChipStatistics[]}
 */
export function rankChips(attacks, getChips) {
	const entries = groupByChip(attacks, getChips).map(({ key, chip, records }) => ({
		key,
		chip,
		attackCount: records.length,
	}));
	return sortByCount(entries, 'attackCount');
}
