import { MINUTE_MS } from '@fernshade/core/time';
import { callApi, createMember } from './support/api.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText } from './support/locators.js';
import { addStationReadings, openAppAt } from './support/pressure.js';

const UNAVAILABLE_TEXT = 'Pressure unavailable for your area';

const getLocationSwitch = (page) => page.getByRole('switch', { name: /^Location/ });

function collectPressureRequests(page) {
	const requests = [];
	page.on('request', (request) => request.url().includes('/pressure?') && requests.push(request));
	return requests;
}

test('acceptance check 8: with location denied, Home says so without a dialog or a request', async ({
	openApp,
}) => {
	let requests;
	const page = await openApp(
		await createMember({ profile: { locationEnabled: true, locationLat: 1, locationLon: 1 } }),
		{
			async beforeLoad(newPage) {
				// Granting a list of permissions denies all others.
				await newPage.context().grantPermissions([]);
				requests = collectPressureRequests(newPage);
			},
		},
	);
	await expect(getText(page, UNAVAILABLE_TEXT)).toBeVisible();
	await expect(page.getByRole('alertdialog').or(page.getByRole('alert'))).toHaveCount(0);

	await getButton(page, /Turn on location/).click();
	await getLocationSwitch(page).click();
	await expect(getText(page, /Allow it in your phone’s settings/)).toBeVisible();
	await expect(getLocationSwitch(page)).not.toBeChecked();
	await getButton(page, 'Done').click();
	await getButton(page, 'Log attack').click();
	await expect(getText(page, 'Attack logged')).toBeVisible();
	expect(requests).toEqual([]);
});

test('turning location on flags Q1015 then Q1010, and turning it off clears the coordinates', async ({
	openApp,
}) => {
	const station = await addStationReadings({ 24.5: 101_500, 0.5: 101_000 });
	const { page, member } = await openAppAt(openApp, station, {
		profile: {},
		permissions: ['geolocation'],
	});
	const getProfile = () => callApi(member, 'GET', '/me');

	await getButton(page, /Turn on location/).click();
	await getLocationSwitch(page).click();
	await getButton(page, 'Done').click();
	await expect(getText(page, '1010')).toBeVisible();
	await expect(getText(page, 'Down 5 hPa in 24 hours')).toBeVisible();
	await expect(getText(page, /Notable drop/)).toBeVisible();
	await expect
		.poll(getProfile)
		.toMatchObject({ locationLat: station.latitude, locationLon: station.longitude });

	await page.goto('/more/settings');
	await getLocationSwitch(page).click();
	await expect
		.poll(getProfile)
		.toMatchObject({ locationEnabled: false, locationLat: null, locationLon: null });
	await page.goto('/');
	await expect(getText(page, UNAVAILABLE_TEXT)).toBeVisible();
});

test('asks once an hour across restarts, and never flags a change of station', async ({
	openApp,
}) => {
	const { stationId, ...position } = await addStationReadings({ 0.5: 101_500 });
	const devicePosition = { ...position, latitude: position.latitude + 0.1 };
	const { page } = await openAppAt(openApp, devicePosition, { now: Date.now() });
	await expect(getText(page, '1015')).toBeVisible();

	const requests = collectPressureRequests(page);
	await addStationReadings({ 0.1: 100_500 }, devicePosition);
	await page.clock.fastForward(30 * MINUTE_MS);
	await page.reload();
	await expect(getText(page, '1015')).toBeVisible();
	expect(requests).toHaveLength(0);

	await page.clock.fastForward(31 * MINUTE_MS);
	await expect(getText(page, '1005')).toBeVisible();
	await expect(getText(page, 'No 24-hour change to show yet')).toBeVisible();
	await expect(getText(page, /Notable drop/)).toHaveCount(0);
	expect(requests).toHaveLength(1);
});
