import { getChipLabel } from '../../catalogs/index.js';
import { COLUMN_WIDTH } from '../pageLayout.js';
import { formatOmission, formatRoundedDuration } from './formatting.js';
import { estimateWidth, fitText } from './textFitting.js';

const ACTIVITY_LABELS = {
	complete: 'Stopped completely',
	partial: 'Stopped partly',
	none: 'Not stopped',
	unrated: 'Not answered',
};

/**
 * Builds the top symptoms, triggers and warning signs. A sign's `detail` is its median lead time.
 *
 * @param {import('../../statistics/types.js').Statistics} statistics
 * @returns {import('./types.js').CountList[]}
 */
export function buildRankings(statistics) {
	function buildRow({ key, chip, attackCount, medianLeadTimeMs = null }) {
		const value = `${attackCount} of ${statistics.attackCount}`;
		const detail =
			medianLeadTimeMs === null ? null : `(${formatRoundedDuration(medianLeadTimeMs)})`;
		const width = COLUMN_WIDTH - estimateWidth(` ${detail ?? ''} ${value}`);
		return { key, label: fitText(getChipLabel(chip), { width }).text, detail, value };
	}

	return [
		['symptoms', 'Symptoms', statistics.topSymptoms],
		['triggers', 'Triggers', statistics.topTriggers],
		['warningSigns', 'Warning signs', statistics.topWarningSigns],
	].map(([key, title, entries]) => ({
		key,
		title,
		omissionText: formatOmission('top', entries.length, statistics.distinctChipCounts[key]),
		emptyText: entries.length === 0 ? 'None logged.' : null,
		rows: entries.map(buildRow),
	}));
}

/**
 * Builds the counts of how often attacks stopped usual activities.
 *
 * @param {import('../../statistics/types.js').Statistics} statistics
 * @returns {import('./types.js').CountList}
 */
export function buildActivities({ attackCount, disabilityCounts }) {
	const hasAnswers = disabilityCounts.unrated < attackCount;
	const rows = Object.entries(ACTIVITY_LABELS)
		.filter(([key]) => key !== 'unrated' || disabilityCounts.unrated > 0)
		.map(([key, label]) => ({
			key,
			label,
			detail: null,
			value: `${disabilityCounts[key]} of ${attackCount}`,
		}));
	return {
		key: 'activities',
		title: 'Usual activities in attacks',
		omissionText: null,
		emptyText: hasAnswers ? null : 'Not recorded.',
		rows: hasAnswers ? rows : [],
	};
}
