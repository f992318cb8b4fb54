export { renderSummaryHtml } from './html/renderSummaryHtml.js';
export { getPrintOptions, getRegionPaperSize } from './pageLayout.js';
export { getDefaultEndMonth, getStartMonth, getSummaryDateRange } from './summaryRange.js';
export { buildSummaryViewModel } from './viewModel/buildSummaryViewModel.js';
export {
	formatDecimal,
	formatPercent,
	formatRoundedDuration,
	NO_VALUE,
} from './viewModel/formatting.js';
