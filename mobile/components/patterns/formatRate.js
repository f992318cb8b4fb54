import { formatPercent } from '@fernshade/core/summary';
import i18next from 'i18next';

/**
 * Formats a rate with its counts, as in "76% · 16 of 21".
 *
 * @param {number} matchCount
 * @param {number} totalCount - Above 0.
 * @returns {{ value: string, fraction: number }} Props of `RateRow`.
 */
export function formatRate(matchCount, totalCount) {
	const fraction = matchCount / totalCount;
	const percent = formatPercent(fraction);
	return { value: i18next.t('patterns:rate', { percent, matchCount, totalCount }), fraction };
}
