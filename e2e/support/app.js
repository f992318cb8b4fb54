import { DEVICE_OPTIONS } from './browser.js';

/** Resolves when `page` next receives the last page of a pull. */
export function waitForPull(page) {
	return page.waitForResponse(
		async (response) =>
			response.url().includes('/sync/pull') &&
			response.status() === 200 &&
			!(await response.json()).hasMore,
		{ timeout: 90_000 },
	);
}

/**
 * Creates a page in a browser context of its own: one device. Nothing is loaded yet.
 *
 * @param {import('@playwright/test').Browser} browser
 * @param {{ token: string, user: object } | null} member - Null for a signed-out device.
 * @param {import('@playwright/test').BrowserContextOptions} [contextOptions]
 * @returns {Promise<import('@playwright/test').Page>}
 */
export async function createDevice(browser, member, contextOptions) {
	const { PREVIEW_APP_URL: origin, PREVIEW_API_URL: apiUrl } = process.env;
	const localStorage = member
		? [{ name: 'session', value: JSON.stringify({ userId: member.user.id, token: member.token }) }]
		: [];
	const context = await browser.newContext({
		...DEVICE_OPTIONS,
		baseURL: origin,
		storageState: { cookies: [], origins: [{ origin, localStorage }] },
		...contextOptions,
	});
	await context.addInitScript((url) => Object.assign(globalThis, { fernshadeApiUrl: url }), apiUrl);
	return context.newPage();
}
