import { COLUMN_GAP, SMALL_FONT_SIZE } from '../../pageLayout.js';
import { html } from '../markup.js';
import { COLORS } from './colors.js';

export const SECTION_STYLES = html`<style>
	* {
		box-sizing: border-box;
		margin: 0;
		padding: 0;
	}
	h1,
	h2,
	h3,
	strong,
	.figure,
	.brand,
	.primary th,
	.primary td:last-child {
		font-weight: 600;
	}
	h1 {
		font-size: 18pt;
		line-height: 22.5pt;
	}
	h2 {
		color: ${COLORS.accent};
		font-size: 10pt;
		line-height: 15pt;
	}
	h3 {
		font-size: inherit;
	}
	header {
		padding-bottom: 5pt;
		border-bottom: 1.5pt solid ${COLORS.accent};
		font-size: 9.4pt;
		line-height: 13.5pt;
	}
	footer {
		margin-top: auto;
		padding-top: 4pt;
		border-top: 0.75pt solid ${COLORS.border};
	}
	.spacer {
		flex: 1 0 6pt;
		max-height: 20pt;
	}
	.muted,
	.secondary,
	thead {
		color: ${COLORS.muted};
	}
	.secondary {
		font-size: ${SMALL_FONT_SIZE}pt;
		line-height: 10.5pt;
	}
	.row {
		display: flex;
		align-items: baseline;
		gap: 2.5pt;
		white-space: nowrap;
	}
	.heading {
		flex-wrap: wrap;
		gap: 0 5pt;
	}
	.trailing {
		margin-left: auto;
	}
	.fitted {
		display: -webkit-box;
		-webkit-box-orient: vertical;
		overflow: hidden;
		overflow-wrap: anywhere;
		white-space: normal;
		text-align: left;
	}
	.brand {
		position: relative;
		color: ${COLORS.accent};
		font-size: 11.5pt;
	}
	.brand svg {
		position: absolute;
		top: -9pt;
		left: -23pt;
		width: 18pt;
		height: 27pt;
		fill: currentColor;
	}
	.figures {
		display: flex;
		justify-content: space-between;
		gap: 8pt;
	}
	.figure {
		font-size: 20pt;
		line-height: 23.25pt;
	}
	.columns {
		display: grid;
		grid-template-columns: repeat(3, minmax(0, 1fr));
		gap: ${COLUMN_GAP}pt;
	}
	.two-columns {
		grid-column: span 2;
	}
	.sidebar section + section {
		margin-top: 7pt;
	}
	.note-date {
		min-width: 36pt;
		flex: none;
	}
	.calendar {
		display: block;
		font-size: ${SMALL_FONT_SIZE}px;
		text-anchor: middle;
	}
	.legend {
		display: flex;
		flex-wrap: wrap;
		gap: 0 8pt;
		margin-top: 2pt;
	}
	.legend li {
		display: flex;
		align-items: center;
		gap: 3pt;
	}
	.legend svg {
		width: 9pt;
		height: 9pt;
		fill: ${COLORS.text};
	}
</style>`;
