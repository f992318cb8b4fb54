import { FERN_PATH, FERN_VIEW_BOX } from '../../brand/index.js';
import { renderCalendars } from './calendars.js';
import { html } from './markup.js';

/**
 * Renders a member's text. The view model has fitted it to `lineCount` lines by estimate; the clamp
 * holds the page's height for glyphs that are wider still.
 */
function renderFittedText(text, lineCount = 1) {
	return html`<bdi class="fitted" style="-webkit-line-clamp: ${lineCount}">${text}</bdi>`;
}

function renderHeader({ title, displayName, rangeText }) {
	return html`<header>
		<div class="row">
			<h1>${title}</h1>
			<div class="brand trailing">
				<svg aria-hidden="true" viewBox="${FERN_VIEW_BOX}"><path d="${FERN_PATH}" /></svg>
				Fernshade
			</div>
		</div>
		<p class="row">
			${displayName && [renderFittedText(displayName), html`<span>·</span>`]}
			<span>${rangeText}</span>
		</p>
	</header>`;
}

function renderFigure({ value, label, basisText, comparisonText }) {
	return html`<div>
		<p class="figure">${value}</p>
		<h3>${label}</h3>
		<p class="secondary">${basisText}</p>
		<p class="secondary">${comparisonText}</p>
	</div>`;
}

function renderHeading({ title, omissionText }) {
	return html`<div class="row heading">
		<h2>${title}</h2>
		${omissionText && html`<span class="secondary">${omissionText}</span>`}
	</div>`;
}

function renderSection(section, content) {
	const emptyState = section.emptyText && html`<p class="muted">${section.emptyText}</p>`;
	return html`<section>${renderHeading(section)}${emptyState ?? content}</section>`;
}

function renderColumnHeader({ label, note }) {
	return html`<th scope="col">${label}${note && html`<div class="secondary">${note}</div>`}</th>`;
}

function renderTable(table, { className, labelLineCount }) {
	if (table.emptyText) return renderSection(table);
	const renderRow = ({ label, values, variant }) =>
		html`<tr class="${variant}">
			<th scope="row" colspan="${table.columns.length + 1 - values.length}">
				${renderFittedText(label, labelLineCount)}
			</th>
			${values.map((value) => html`<td>${value}</td>`)}
		</tr>`;
	return html`<table class="${className}">
		<thead>
			<tr>
				<th scope="col">${renderHeading(table)}</th>
				${table.columns.map(renderColumnHeader)}
			</tr>
		</thead>
		<tbody>
			${table.rows.map(renderRow)}
		</tbody>
	</table>`;
}

function renderCountList(list) {
	const renderRow = ({ label, detail, value }) =>
		html`<p class="row">
			${renderFittedText(label)} ${detail && html`<span class="secondary">${detail}</span>`}
			<span class="trailing">${value}</span>
		</p>`;
	return renderSection(list, list.rows.map(renderRow));
}

function renderOverview({ monthTable, activities, cycle }) {
	return html`<div class="columns">
		<section class="two-columns">
			${renderTable(monthTable, { className: 'months', labelLineCount: 2 })}
			${monthTable.remarks.map((remark) => html`<p>${remark}</p>`)}
		</section>
		<div class="sidebar">
			${renderCountList(activities)} ${cycle && renderSection(cycle, html`<p>${cycle.text}</p>`)}
		</div>
	</div>`;
}

function renderMedications({ medicationTable, preventives }) {
	const renderLine = ({ label, text, lineCount }) =>
		html`<p class="row">
			<span class="muted">${label}:</span> ${renderFittedText(text, lineCount)}
		</p>`;
	return html`<section>
		${renderTable(medicationTable, { className: 'medications', labelLineCount: 1 })}
		${preventives.map(renderLine)}
	</section>`;
}

function renderNotes(notes) {
	const renderRow = ({ dateText, text, lineCount }) =>
		html`<p class="row">
			<span class="muted note-date">${dateText}</span> ${renderFittedText(text, lineCount)}
		</p>`;
	return renderSection(notes, notes.rows.map(renderRow));
}

/**
 * Renders the sections of the page, top to bottom.
 *
 * @param {import('../viewModel/types.js').SummaryViewModel} viewModel
 * @returns {object} Markup.
 */
export function renderSections(viewModel) {
	const { figures, calendars, rankings, notes, definitions, disclaimer } = viewModel;
	const sections = [
		renderHeader(viewModel),
		html`<section class="figures">${figures.map(renderFigure)}</section>`,
		renderOverview(viewModel),
		renderCalendars(calendars),
		renderMedications(viewModel),
		html`<div class="columns">${rankings.map(renderCountList)}</div>`,
		notes && renderNotes(notes),
	];
	const spacer = html`<div class="spacer"></div>`;
	return html`${sections.filter(Boolean).map((section) => [section, spacer])}
		<footer class="secondary">${definitions} <strong>${disclaimer}</strong></footer>`;
}
