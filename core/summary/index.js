export { renderSummaryHtml } from './html/renderSummaryHtml.js';
export { getPrintOptions } from './pageLayout.js';
export { getDefaultEndMonth, getSummaryDateRange, SUMMARY_MONTH_COUNT } from './summaryRange.js';
export { buildSummaryViewModel } from './viewModel/buildSummaryViewModel.js';
export {
	formatDecimal,
	formatPercent,
	formatRoundedDuration,
	NO_VALUE,
} from './viewModel/formatting.js';
