import { createMember } from './support/api.js';
import { COLORS, toRgb } from './support/displayModes.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getSwitch, getText, openTab } from './support/locators.js';

/** Runs in the page before the app. React Native animates by changing inline transforms. */
function recordEffects() {
	const effects = { animationCount: 0, hapticCount: 0, backgroundColors: [] };
	globalThis.recordedEffects = effects;
	addEventListener('haptic', () => (effects.hapticCount += 1));
	for (const type of ['animationstart', 'transitionstart']) {
		addEventListener(type, () => (effects.animationCount += 1));
	}

	function hasMovedWhileVisible({ type, target, oldValue }) {
		const { style } = Object.assign(document.createElement('div'), { style: oldValue });
		return (
			type === 'attributes' &&
			style.transform !== target.style.transform &&
			style.opacity !== '0' &&
			target.style.opacity !== '0'
		);
	}

	new MutationObserver((mutations) => {
		effects.animationCount += mutations.filter(hasMovedWhileVisible).length;
		const colors = [...document.querySelectorAll('html, body, #root *')].map(
			(element) => getComputedStyle(element).backgroundColor,
		);
		effects.backgroundColors = [...new Set([...effects.backgroundColors, ...colors])];
	}).observe(document, {
		subtree: true,
		childList: true,
		attributeFilter: ['style'],
		attributeOldValue: true,
	});
}

const beforeLoad = (page) => page.addInitScript(recordEffects);
const getEffects = (page) => page.evaluate(() => globalThis.recordedEffects);

/** Passes through a sheet route, a toast, a tab, a sheet, a pushed route and a dialog. */
async function logAndReviewAttack(page) {
	for (const name of ['Log attack', 'Save', 'Add pain point 8', 'End attack']) {
		await getButton(page, name).click();
	}
	await expect(getText(page, 'Attack ended')).toBeVisible();
	await openTab(page, 'History');
	for (const name of ['Add an entry', 'Close', /Attack ·/, 'Delete attack', 'Cancel']) {
		await getButton(page, name).first().click();
	}
}

test('Migraine Mode has no animation or haptic, and reduced motion keeps only the haptics', async ({
	openApp,
}) => {
	for (const { isMigraineMode, reducedMotion, expected } of [
		{ expected: { hasAnimation: true, hasHaptic: true } },
		{ isMigraineMode: true, expected: { hasAnimation: false, hasHaptic: false } },
		{ reducedMotion: 'reduce', expected: { hasAnimation: false, hasHaptic: true } },
	]) {
		const page = await openApp(await createMember(), { beforeLoad, reducedMotion });
		if (isMigraineMode) await getSwitch(page, 'Migraine Mode').check();
		await logAndReviewAttack(page);
		const { animationCount, hapticCount } = await getEffects(page);
		expect({ hasAnimation: animationCount > 0, hasHaptic: hapticCount > 0 }).toEqual(expected);
	}
});

test('a cold start in Migraine Mode paints no other palette first, even without the server', async ({
	openApp,
}) => {
	const member = await createMember({ profile: { theme: 'light', migraineMode: true } });
	const page = await openApp(member, { beforeLoad, colorScheme: 'light' });
	const allowedColors = ['rgba(0, 0, 0, 0)', ...Object.values(COLORS.migraine).map(toRgb)];

	async function expectOnlyMigraineColors() {
		await expect(getText(page, 'No attacks logged yet')).toBeVisible();
		const { backgroundColors } = await getEffects(page);
		expect(backgroundColors).toContain(toRgb(COLORS.migraine.card));
		expect(backgroundColors.filter((color) => !allowedColors.includes(color))).toEqual([]);
	}

	await expectOnlyMigraineColors();
	await page.route(`${process.env.PREVIEW_API_URL}/**`, (route) => route.abort());
	await page.reload();
	await expectOnlyMigraineColors();
});
