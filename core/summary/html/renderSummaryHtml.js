import { getPaper } from '../pageLayout.js';
import { buildSummaryViewModel } from '../viewModel/buildSummaryViewModel.js';
import { html } from './markup.js';
import { renderSections } from './sections.js';
import { renderPageStyles } from './styles/page.js';
import { SECTION_STYLES } from './styles/sections.js';
import { TABLE_STYLES } from './styles/tables.js';

/**
 * Renders the doctor summary as a self-contained HTML document that prints on one page. Print it
 * with `getPrintOptions(paperSize)`.
 *
 * @param {object} trackingLog - Must cover `getSummaryDateRange(endMonth)`.
 * @param {import('../viewModel/types.js').SummaryOptions & { paperSize?: 'a4' | 'letter' }} options
 * @returns {string}
 * @throws {RangeError} For a malformed option.
 */
export function renderSummaryHtml(trackingLog, { paperSize, ...options }) {
	const styles = [renderPageStyles(getPaper(paperSize)), SECTION_STYLES, TABLE_STYLES];
	const viewModel = buildSummaryViewModel(trackingLog, options);
	return html`<!doctype html>
		<html lang="en">
			<head>
				<meta charset="utf-8" />
				<title>${viewModel.title}, ${viewModel.rangeText}</title>
				${styles}
			</head>
			<body>
				${renderSections(viewModel)}
			</body>
		</html>`.source;
}
