import { createMember } from './support/api.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText, openTab } from './support/locators.js';

/** Taps `control`, waits for `result`, then taps the same position within the double-tap interval. */
async function tapTwice(control, result) {
	const page = control.page();
	await control.hover();
	await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
	await control.click();
	await expect(async () => {
		await page.clock.runFor(20);
		expect(await result.isVisible()).toBe(true);
	}).toPass();
	await page.mouse.down();
	await page.mouse.up();
	await page.clock.resume();
}

test("a double tap on a check-in's answer presses nothing on Home", async ({ openApp }) => {
	const page = await openApp(await createMember(), { path: '/check-in', now: Date.now() });
	await tapTwice(getButton(page, 'No attack today'), page.getByRole('tablist'));
	await expect(getButton(page, /attack-free/)).toBeVisible();
	await openTab(page, 'History');
});

test('in a wide window, a double tap skips one onboarding step and logs no attack', async ({
	openApp,
}) => {
	const member = await createMember({ profile: { onboardingCompleted: false } });
	const page = await openApp(member, { now: Date.now(), viewport: { width: 900, height: 700 } });
	for (const text of ['Step 2 of 4', 'Step 3 of 4', 'Step 4 of 4', 'No attacks logged yet']) {
		await tapTwice(getButton(page, 'Skip this step'), getText(page, text));
		await expect(getText(page, text)).toBeVisible();
	}
	await openTab(page, 'History');
	await expect(getButton(page, /Attack in progress/)).toBeHidden();
});
