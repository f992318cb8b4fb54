import { expect } from '@playwright/test';
import { createMember } from './api.js';
import { getButton, getText } from './locators.js';

/**
 * Builds an entry for `screens/` that signs a new member in, taps `buttons` in
 * order and waits for `expectedText`.
 *
 * @param {string} name
 * @param {string | RegExp} mainButtonName
 * @param {{ path?: string | ((records: object[]) => string), profile?: object,
 *   buildRecords?: () => object[], buttons?: (string | RegExp)[], expectedText: string | RegExp }} options
 * @returns {{ name: string, open: Function, mainAction: Function }}
 */
export function createScreenEntry(
	name,
	mainButtonName,
	{ path = '/', profile, buildRecords, buttons = [], expectedText },
) {
	async function open({ openApp }) {
		const records = buildRecords?.();
		const member = await createMember({ profile, records });
		const page = await openApp(member, { path: typeof path === 'function' ? path(records) : path });
		for (const buttonName of buttons) await getButton(page, buttonName).first().click();
		await expect(getText(page, expectedText).first()).toBeVisible();
		return { page, member };
	}
	return { name, open, mainAction: (page) => getButton(page, mainButtonName).first() };
}
