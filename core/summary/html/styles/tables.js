import { html } from '../markup.js';
import { COLORS } from './colors.js';

export const TABLE_STYLES = html`<style>
	table {
		width: 100%;
		margin-bottom: 3pt;
		border-spacing: 0;
	}
	th,
	td {
		height: 13.5pt;
		border-bottom: 0.75pt solid ${COLORS.border};
		font-weight: 400;
		text-align: right;
		white-space: nowrap;
	}
	tr > * + * {
		padding-left: 6pt;
	}
	thead th {
		vertical-align: baseline;
	}
	tr > :first-child,
	.medications tr > :nth-child(2) {
		text-align: left;
	}
	.nested th {
		padding-left: 9pt;
	}
	.months thead th:first-child {
		width: 42%;
	}
	.medications thead th:first-child {
		width: 47%;
	}
</style>`;
