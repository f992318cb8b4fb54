// Calendars are SVG because a print engine may omit CSS backgrounds, but never SVG fills.
import { COLUMN_WIDTH } from '../pageLayout.js';
import { html } from './markup.js';
import { COLORS } from './styles/colors.js';

// Lengths in points.
const CELL_GAP = 1.6;
const CELL_WIDTH = (COLUMN_WIDTH - 6 * CELL_GAP) / 7;
const CELL_HEIGHT = 13.4;
const ROW_HEIGHT = CELL_HEIGHT + CELL_GAP;
const WEEKDAY_ROW_HEIGHT = 12;
const NUMBER_CENTER_X = CELL_WIDTH / 2 - 1;

const SHADE_STYLES = {
	mild: { fill: '#d9d9d9', stroke: '#b5b5b5', textColor: COLORS.text },
	moderate: { fill: '#a3a3a3', stroke: '#a3a3a3', textColor: '#000' },
	severe: { fill: '#404040', stroke: '#404040', textColor: '#fff' },
	unrated: { fill: 'none', stroke: COLORS.text, strokeWidth: 1, textColor: COLORS.text },
	attack_free: { fill: 'none', stroke: '#c4c4c4', textColor: COLORS.text },
	no_entry: { fill: 'none', stroke: '#8f8f8f', dashArray: '0.6 1.8', textColor: COLORS.muted },
	future: { fill: 'none', stroke: 'none', textColor: '#767676' },
};

function renderBox(shade, width, height) {
	const { fill, stroke, strokeWidth = 0.6, dashArray = 'none' } = SHADE_STYLES[shade];
	return html`<rect
		x="${strokeWidth / 2}"
		y="${strokeWidth / 2}"
		width="${width - strokeWidth}"
		height="${height - strokeWidth}"
		rx="2"
		fill="${fill}"
		stroke="${stroke}"
		stroke-width="${strokeWidth}"
		stroke-dasharray="${dashArray}"
	/>`;
}

const getCellX = (dayIndex) => dayIndex * (CELL_WIDTH + CELL_GAP);

function renderCell(cell, dayIndex, weekIndex) {
	const y = WEEKDAY_ROW_HEIGHT + weekIndex * ROW_HEIGHT;
	const { textColor } = SHADE_STYLES[cell.shade];
	const shapes = [
		renderBox(cell.shade, CELL_WIDTH, CELL_HEIGHT),
		cell.isFromUnendedAttack && html`<text x="3.1" y="8">*</text>`,
		html`<text x="${NUMBER_CENTER_X}" y="9.4">${cell.dayNumber}</text>`,
		cell.hasAcuteMedication && html`<circle cx="${CELL_WIDTH - 3.6}" cy="6.6" r="1.8" />`,
		cell.isPeriodDay && html`<path d="M${NUMBER_CENTER_X - 5} 10.7h10v1h-10z" />`,
	];
	return html`<g transform="translate(${getCellX(dayIndex)} ${y})" fill="${textColor}"
		>${shapes}</g
	>`;
}

function renderMonth({ title, description, weeks }, weekdayLabels) {
	const height = WEEKDAY_ROW_HEIGHT + weeks.length * ROW_HEIGHT;
	const weekdays = weekdayLabels.map(
		(label, dayIndex) =>
			html`<text x="${getCellX(dayIndex) + NUMBER_CENTER_X}" y="8.6">${label}</text>`,
	);
	const cells = weeks.map((week, weekIndex) =>
		week.map((cell, dayIndex) => cell && renderCell(cell, dayIndex, weekIndex)),
	);
	return html`<div>
		<h3>${title}</h3>
		<svg
			class="calendar"
			role="img"
			aria-label="${description}"
			width="${COLUMN_WIDTH}pt"
			height="${height}pt"
			viewBox="0 0 ${COLUMN_WIDTH} ${height}"
		>
			<g fill="${COLORS.muted}">${weekdays}</g>
			${cells}
		</svg>
	</div>`;
}

const MARK_SYMBOLS = {
	hasAcuteMedication: html`<circle cx="6.5" cy="4.5" r="1.8" />`,
	isPeriodDay: html`<path d="M0 7h9v1H0z" />`,
};

function renderLegendEntry({ key, label }) {
	const symbol = MARK_SYMBOLS[key] ?? renderBox(key, 9, 9);
	return html`<li><svg aria-hidden="true" viewBox="0 0 9 9">${symbol}</svg>${label}</li>`;
}

/**
 * Renders the month calendars and their legend.
 *
 * @param {import('../viewModel/types.js').Calendars} calendars
 * @returns {object} Markup.
 */
export function renderCalendars({ months, weekdayLabels, legend }) {
	return html`<section>
		<div class="columns">${months.map((month) => renderMonth(month, weekdayLabels))}</div>
		<ul class="legend secondary">
			${legend.map(renderLegendEntry)}
		</ul>
	</section>`;
}
