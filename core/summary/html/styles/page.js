import { CONTENT_WIDTH, FONT_SIZE } from '../../pageLayout.js';
import { html } from '../markup.js';
import { COLORS } from './colors.js';

/**
 * Renders the page box. expo-print prints without margins on both platforms and iOS does not apply
 * those of `@page`, so the margins are the body's padding. WebKit prints a CSS pixel as 0.8 pt and
 * not 0.75 pt, unless it must shrink a wider document; a body as wide as the paper makes it shrink
 * to Chromium's scale.
 *
 * @param {ReturnType<typeof import('../../pageLayout.js').getPaper>} paper
 * @returns {object} Markup.
 */
export function renderPageStyles({ name, width, contentTop, contentBottom }) {
	return html`<style>
		@page {
			size: ${name};
			margin: 0;
		}
		html {
			color-scheme: only light;
			background: #fff;
			-webkit-text-size-adjust: none;
			text-size-adjust: none;
			-webkit-print-color-adjust: exact;
			print-color-adjust: exact;
		}
		body {
			display: flex;
			flex-direction: column;
			width: ${width}pt;
			min-height: ${contentBottom}pt;
			margin: 0 auto;
			padding: ${contentTop}pt ${(width - CONTENT_WIDTH) / 2}pt 0;
			color: ${COLORS.text};
			font-family: -apple-system, Roboto, Inter, Arial, sans-serif;
			font-size: ${FONT_SIZE}pt;
			line-height: 11.25pt;
			text-rendering: geometricPrecision;
		}
	</style>`;
}
