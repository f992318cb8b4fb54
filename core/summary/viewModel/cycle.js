import {
	CYCLE_WINDOW_DAYS_AFTER,
	CYCLE_WINDOW_DAYS_BEFORE,
	MIN_PERIOD_COUNT,
} from '../../statistics/index.js';
import { formatCount, formatPercent } from './formatting.js';

function describeAlignment(alignment, totalAttackCount) {
	if (alignment === null) return `A comparison needs ${MIN_PERIOD_COUNT} logged periods.`;
	const { attackCount, alignedAttackCount, attackRate, dayCount, baselineRate } = alignment;
	if (dayCount === 0) return 'No periods were logged in or near these months.';
	if (attackCount === 0) return 'No attacks began while periods were being logged.';
	const scope = attackCount < totalAttackCount ? ' in logged cycles' : '';
	return (
		`${alignedAttackCount} of ${formatCount(attackCount, 'attack')}${scope} (${formatPercent(attackRate)}) ` +
		`began from ${CYCLE_WINDOW_DAYS_BEFORE} days before to ${CYCLE_WINDOW_DAYS_AFTER} days after ` +
		`a period start. Those windows cover ${formatPercent(baselineRate)} of days.`
	);
}

/**
 * Builds the cycle alignment with its baseline, or says why there is none.
 *
 * @param {import('../../statistics/types.js').Statistics} statistics
 * @returns {{ title: string, text: string }}
 */
export function buildCycle({ cycleAlignment, attackCount }) {
	return { title: 'Cycle', text: describeAlignment(cycleAlignment, attackCount) };
}
