import { expect, test as baseTest } from '@playwright/test';
import { createDevice, waitForPull } from './app.js';

// Chromium itself logs each refused or unanswered request.
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export { expect };

export const test = baseTest.extend({
	/**
	 * `openApp(member, { path, now, beforeLoad, ...contextOptions })` opens the app on a new device and
	 * waits for its first pull. `now` starts the page's clock there. A console error fails the test.
	 */
	openApp: async ({ browser }, provideFixture) => {
		const pages = [];
		const consoleErrors = [];

		await provideFixture(
			async (member, { path = '/', now, beforeLoad, ...contextOptions } = {}) => {
				const page = await createDevice(browser, member, contextOptions);
				pages.push(page);
				page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
				page.on('console', (message) => {
					if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text()))
						consoleErrors.push(message.text());
				});
				if (now) await page.clock.install({ time: new Date(now) });
				await beforeLoad?.(page);
				await Promise.all([member && waitForPull(page), page.goto(path)]);
				return page;
			},
		);

		await Promise.all(pages.map((page) => page.context().close()));
		expect(consoleErrors).toEqual([]);
	},
});
