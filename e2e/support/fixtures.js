import { expect, test as baseTest } from '@playwright/test';
import { createDevice, resetDevice, serializeSession, waitForPull } from './app.js';

// Chromium itself logs each refused or unanswered request.
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

function recordConsoleErrors(page, consoleErrors) {
	page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
	page.on('console', (message) => {
		if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text()))
			consoleErrors.push(message.text());
	});
}

const loadApp = (page, member, path) => Promise.all([member && waitForPull(page), page.goto(path)]);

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
				recordConsoleErrors(page, consoleErrors);
				if (now) await page.clock.install({ time: new Date(now) });
				await beforeLoad?.(page);
				await loadApp(page, member, path);
				return page;
			},
		);

		await Promise.all(pages.map((page) => page.context().close()));
		expect(consoleErrors).toEqual([]);
	},

	sharedDevice: [
		async ({ browser }, provideFixture) => {
			const page = await createDevice(browser, null);
			const consoleErrors = [];
			recordConsoleErrors(page, consoleErrors);
			await resetDevice(page);
			await provideFixture({ page, consoleErrors });
			await page.context().close();
		},
		{ scope: 'worker' },
	],

	/**
	 * A cheaper `openApp` for a test that needs one device at a time: each call returns the worker's
	 * shared page, after `resetDevice`. A call with any option but `path` gets a new device.
	 */
	openSharedApp: async ({ openApp, sharedDevice: { page, consoleErrors } }, provideFixture) => {
		let isInUse = false;

		await provideFixture(async (member, { path = '/', ...options } = {}) => {
			if (!member || Object.keys(options).length > 0) return openApp(member, { path, ...options });
			if (isInUse) await resetDevice(page);
			isInUse = true;
			await page.evaluate(
				(session) => localStorage.setItem('session', session),
				serializeSession(member),
			);
			await loadApp(page, member, path);
			return page;
		});

		if (isInUse) await resetDevice(page);
		expect(consoleErrors.splice(0)).toEqual([]);
	},
});
