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

/** Returns the value of the app's `session` storage key for `member`. */
export const serializeSession = ({ user, token }) => JSON.stringify({ userId: user.id, token });

/** Runs in each document. Only the first stores the session, so a sign-out survives a reload. */
function storeSessionOnce([origin, session]) {
	if (location.origin !== origin || sessionStorage.getItem('isSessionStored')) return;
	sessionStorage.setItem('isSessionStored', 'true');
	localStorage.setItem('session', session);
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
	const context = await browser.newContext({
		...DEVICE_OPTIONS,
		baseURL: origin,
		...contextOptions,
	});
	await context.addInitScript((url) => Object.assign(globalThis, { fernshadeApiUrl: url }), apiUrl);
	const page = await context.newPage();
	// The `storageState` option would start a second renderer process to do this.
	if (member) await page.addInitScript(storeSessionOnce, [origin, serializeSession(member)]);
	return page;
}

/**
 * Stops the app on a page of `createDevice`, and clears its storage, routes and network state. Init
 * scripts and an installed clock cannot be removed.
 *
 * @param {import('@playwright/test').Page} page
 */
export async function resetDevice(page) {
	await page.unrouteAll({ behavior: 'ignoreErrors' });
	await page.context().setOffline(false);
	// A static file of the same origin keeps the renderer process and its compiled code.
	await page.goto('/metadata.json');
	await page.setViewportSize(DEVICE_OPTIONS.viewport);
	const cdpSession = await page.context().newCDPSession(page);
	await cdpSession.send('Storage.clearDataForOrigin', {
		origin: process.env.PREVIEW_APP_URL,
		storageTypes: 'file_systems,local_storage',
	});
	await cdpSession.detach();
}
