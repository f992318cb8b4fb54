import { callApi, createMember } from './support/api.js';
import { COLORS, toRgb } from './support/displayModes.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getSwitch, getText, openTab } from './support/locators.js';
import { buildAttackRecords } from './support/records.js';

const SETTINGS_PATH = '/more/settings';

const getRadio = (page, name) => page.getByRole('radio', { name });
const expectPalette = (page, name) =>
	expect(page.locator('body')).toHaveCSS('background-color', toRgb(COLORS[name].background));

test('settings apply without the server, survive a restart and reach an open second device', async ({
	openApp,
}) => {
	const profile = { locationEnabled: true, locationLat: 52.5, locationLon: 13.4 };
	const member = await createMember({ profile });
	const phone = await openApp(member, { path: SETTINGS_PATH, colorScheme: 'dark' });
	const tablet = await openApp(await createMember({ email: member.email }), {
		path: SETTINGS_PATH,
	});
	await phone.route(`${process.env.PREVIEW_API_URL}/**`, (route) => route.abort());

	await getRadio(phone, 'System').check();
	await expectPalette(phone, 'dark');
	await phone.emulateMedia({ colorScheme: 'light' });
	await expectPalette(phone, 'light');
	const switchValues = {
		'Migraine Mode': true,
		'Reduced motion': true,
		'Reply notifications': false,
		'Cycle tracking': true,
		Location: false,
	};
	for (const title of Object.keys(switchValues)) await getSwitch(phone, title).click();
	await getButton(phone, /^Display name/).click();
	await phone.getByRole('textbox').fill('M');
	await getButton(phone, 'Close').click();
	await getButton(phone, 'Keep editing').click();
	await expect(getText(phone, 'Please use at least 2 characters.')).toBeVisible();
	await phone.getByRole('textbox').fill('Maya');
	await getButton(phone, 'Save').click();
	await expect(phone.getByRole('dialog')).toBeHidden();

	async function expectChangedSettings(page) {
		await expectPalette(page, 'migraine');
		await expect(getButton(page, 'Display name Maya')).toBeVisible();
		await expect(getRadio(page, 'System')).toBeChecked();
		for (const [title, checked] of Object.entries(switchValues)) {
			await expect(getSwitch(page, title)).toBeChecked({ checked });
		}
	}

	await phone.reload();
	await expectChangedSettings(phone);
	await expectPalette(tablet, 'dark');
	await phone.unrouteAll();
	await phone.reload();
	await expectChangedSettings(tablet);
	expect(await callApi(member, 'GET', '/me')).toMatchObject({
		locationLat: null,
		locationLon: null,
	});
});

test('the text size sample follows a drag, and the slider stays under the thumb', async ({
	openApp,
}) => {
	const page = await openApp(await createMember(), {
		path: SETTINGS_PATH,
		reducedMotion: 'reduce',
		viewport: { width: 320, height: 568 },
	});
	await getButton(page, /^Text size/).click();
	const slider = page.getByRole('slider');
	await getText(slider, '100%').hover();
	const { x, y, width } = await slider.boundingBox();

	await page.mouse.down();
	await page.mouse.move(x + width / 2, y + 24, { steps: 4 });
	await expect(getText(page, 'Easy to read?')).toHaveCSS('font-size', '24px');
	expect(await slider.boundingBox()).toMatchObject({ x, y, width });
	await page.mouse.move(x + width - 4, y + 24, { steps: 4 });
	await page.mouse.up();
	await expect(getText(page, 'Done')).toHaveCSS('font-size', '32px');
	expect(await slider.boundingBox()).toMatchObject({ x, y, width });

	await getButton(page, 'Done').click();
	await expect(getButton(page, 'Text size 200%')).toBeVisible();
});

test('the left-hand layout mirrors the floating button, paired actions and switches', async ({
	openApp,
}) => {
	const member = await createMember({ records: buildAttackRecords({ startHoursAgo: 1 }) });
	const page = await openApp(member, { path: SETTINGS_PATH });

	async function listSides() {
		const sides = [];
		for (const [tabName, control] of [
			['Home', getButton(page, 'End attack')],
			['History', getButton(page, 'Add an entry')],
			['More', getSwitch(page, 'Migraine Mode').locator('> div', { hasNotText: /./ })],
		]) {
			await openTab(page, tabName);
			const { x } = await control.boundingBox();
			sides.push(x < page.viewportSize().width / 2 ? 'left' : 'right');
		}
		return sides;
	}

	expect(await listSides()).toEqual(['right', 'right', 'right']);
	await getRadio(page, 'Left hand').check();
	expect(await listSides()).toEqual(['left', 'left', 'left']);
});
