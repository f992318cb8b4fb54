import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { callApi } from './api.js';
import { DEVICE_OPTIONS } from './browser.js';

export const COLORS = JSON.parse(
	readFileSync(new URL('../../mobile/constants/colors.json', import.meta.url)),
);

/** Consecutive modes differ in palette, so the background color shows when a mode has applied. */
export const DISPLAY_MODES = [
	{ name: 'dark', palette: 'dark' },
	{ name: 'light', palette: 'light' },
	{ name: 'migraine', palette: 'migraine' },
	{ name: 'large-text', palette: 'dark', textScale: 2, viewport: { width: 320, height: 700 } },
];

/** Converts a hex color to the notation of computed styles. */
export function toRgb(hexColor) {
	return `rgb(${hexColor
		.match(/\w\w/g)
		.map((channel) => parseInt(channel, 16))
		.join(', ')})`;
}

/** Changes the member's settings on the server, as another device would, and waits for `page` to follow. */
export async function applyDisplayMode(
	page,
	member,
	{ palette, textScale = 1, viewport = DEVICE_OPTIONS.viewport },
) {
	await page.setViewportSize(viewport);
	await callApi(member, 'PATCH', '/me', {
		theme: palette === 'light' ? 'light' : 'dark',
		migraineMode: palette === 'migraine',
		textScale,
	});
	// Returning to the foreground starts a sync.
	await page.evaluate(() => {
		for (const value of ['hidden', 'visible']) {
			Object.defineProperty(document, 'visibilityState', { value, configurable: true });
			document.dispatchEvent(new Event('visibilitychange'));
		}
	});
	await expect(page.locator('body')).toHaveCSS(
		'background-color',
		toRgb(COLORS[palette].background),
	);
	await page.evaluate(
		() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
	);
}
