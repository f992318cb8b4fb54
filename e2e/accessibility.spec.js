// Checks every screen that a module in `screens/` lists, in each display mode. An entry has:
//   name        unique, prefixed by its feature
//   open        ({ openApp }) => { page, member }; resolves once the screen's content is shown
//   mainAction  (page) => the locator of the control that must stay reachable
//   openInMode  ({ openApp, applyMode }) => page; replaces `open` for a signed-out or offline screen
// Entries share a page, so one that sets a clock or an init script passes `now` or `beforeLoad`.
import { readdirSync } from 'node:fs';
import { applyDisplayMode, COLORS, DISPLAY_MODES } from './support/displayModes.js';
import { expect, test } from './support/fixtures.js';
import { findBrighterColors, findClippedTexts, findViolations } from './support/layoutChecks.js';
import { ENTRY_NAMES_BY_ROUTE, getCurrentRoute, listRoutes } from './support/routeEntries.js';
import { saveScreenshots } from './support/screenshots.js';

const fileNames = readdirSync(new URL('screens', import.meta.url));
const screenModules = await Promise.all(
	fileNames.map((fileName) => import(`./screens/${fileName}`)),
);
const screens = screenModules.flatMap((screenModule) => screenModule.default);

async function checkScreen(page, screen, mode) {
	await saveScreenshots(page, `${screen.name}.${mode.name}`);
	await expect
		.configure({ soft: true, timeout: 5000 })
		.poll(() => findClippedTexts(page), `clipped text, ${mode.name}`)
		.toEqual([]);
	expect.soft(await findViolations(page), `violations, ${mode.name}`).toEqual([]);
	if (mode.palette === 'migraine') {
		expect
			.soft(await findBrighterColors(page, COLORS.migraine.foreground), 'bright colors')
			.toEqual([]);
	}
	await screen.mainAction(page).click({ trial: true });
	if (Object.values(ENTRY_NAMES_BY_ROUTE).includes(screen.name))
		expect(ENTRY_NAMES_BY_ROUTE[getCurrentRoute(page)], 'entry of the shown route').toBe(
			screen.name,
		);
}

test('every route has an entry', () => {
	const hasEntry = (route) => screens.some(({ name }) => name === ENTRY_NAMES_BY_ROUTE[route]);
	expect(listRoutes()).toContain('/attacks/[id]');
	expect(
		listRoutes().filter((route) => !hasEntry(route)),
		'routes without an entry in ENTRY_NAMES_BY_ROUTE',
	).toEqual([]);
});

for (const screen of screens) {
	test(`${screen.name} is accessible in every display mode`, async ({ openSharedApp: openApp }) => {
		const device = await screen.open?.({ openApp });
		for (const mode of DISPLAY_MODES) {
			const applyMode = (page, member) => applyDisplayMode(page, member, mode);
			if (device) await applyMode(device.page, device.member);
			await checkScreen(
				device?.page ?? (await screen.openInMode({ openApp, applyMode })),
				screen,
				mode,
			);
		}
	});
}
