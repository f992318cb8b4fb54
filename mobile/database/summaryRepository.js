import { isAttackOverdue } from '@fernshade/core/statistics';
import {
	buildSummaryViewModel,
	getDefaultEndMonth,
	getRegionPaperSize,
	getStartMonth,
	getSummaryDateRange,
	renderSummaryHtml,
} from '@fernshade/core/summary';
import { getLocalDate } from '@fernshade/core/time';
import { listUnendedAttacks, loadAttackEvents } from './attackRepository';
import { getValue, setValue } from './keyValueRepository';
import { loadTrackingLog } from './trackingLogRepository';

const OPTIONS_KEY = 'summaryOptions';

/**
 * @typedef {object} SummaryParams
 * @property {string} now
 * @property {string | null} endMonth - Null for the default range.
 * @property {{ displayName: string | null, cycleTracking: boolean }} profile
 * @property {{ languageTag: string, regionCode: string | null, firstWeekday: number }} locale
 */

async function loadDefaultEndMonth(reader, now) {
	const today = getLocalDate(now);
	const trackingLog = await loadTrackingLog(reader, { startDate: today, endDate: today });
	return getDefaultEndMonth(trackingLog, { now });
}

/** Loads the inputs that the preview and the printed document share. */
async function loadSummarySource(reader, { now, endMonth: chosenEndMonth, profile, locale }) {
	const endMonth = chosenEndMonth ?? (await loadDefaultEndMonth(reader, now));
	const options = {
		printedName: profile.displayName ?? '',
		includeNotes: true,
		includeCycle: true,
		paperSize: getRegionPaperSize(locale.regionCode),
		...(await getValue(reader, OPTIONS_KEY)),
	};
	return {
		options,
		trackingLog: await loadTrackingLog(reader, getSummaryDateRange(endMonth)),
		renderOptions: {
			now,
			endMonth,
			displayName: options.printedName,
			includeNotes: options.includeNotes,
			includeCycle: options.includeCycle && profile.cycleTracking === true,
			locale: locale.languageTag,
			firstWeekday: locale.firstWeekday,
			paperSize: options.paperSize,
		},
	};
}

/**
 * Loads the view model of the doctor summary and the member's options for it.
 *
 * @param {object} reader
 * @param {SummaryParams} params
 * @returns {Promise<{ now: string, options: object, viewModel: object }>}
 */
export async function loadSummaryPreview(reader, params) {
	const { options, trackingLog, renderOptions } = await loadSummarySource(reader, params);
	return { now: params.now, options, viewModel: buildSummaryViewModel(trackingLog, renderOptions) };
}

/**
 * Renders the doctor summary for the `printer` service.
 *
 * @param {object} reader
 * @param {SummaryParams} params
 * @returns {Promise<{ html: string, paperSize: string, fileName: string }>}
 */
export async function loadSummaryDocument(reader, params) {
	const { trackingLog, renderOptions } = await loadSummarySource(reader, params);
	const { endMonth, paperSize } = renderOptions;
	return {
		html: renderSummaryHtml(trackingLog, renderOptions),
		paperSize,
		fileName: `migraine-summary-${getStartMonth(endMonth)}-to-${endMonth}.pdf`,
	};
}

/**
 * Finds the oldest attack that has been open for 72 hours or more, with its events.
 *
 * @param {object} reader
 * @param {{ now: string, excludedIds: string[] }} params
 * @returns {Promise<object | null>} The result of `loadAttackEvents`.
 */
export async function findOverdueAttack(reader, { now, excludedIds }) {
	const overdueAttack = (await listUnendedAttacks(reader)).find(
		(attack) => isAttackOverdue(attack, { now }) && !excludedIds.includes(attack.id),
	);
	return overdueAttack ? loadAttackEvents(reader, overdueAttack) : null;
}

/**
 * Remembers options on this device. One that was never changed keeps following its default.
 *
 * @param {object} writer
 * @param {object} changes - Fields of `summaryOptionsSchema`.
 * @returns {Promise<void>}
 */
export async function saveSummaryOptions({ transaction }, changes) {
	const storedOptions = await getValue(transaction, OPTIONS_KEY);
	await setValue(transaction, OPTIONS_KEY, { ...storedOptions, ...changes });
}
