import { DEFAULT_PROFILE } from '@fernshade/core/profile';
import { callApi, createMember } from './support/api.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getSwitch, getText } from './support/locators.js';

/** Runs in the page before the app: grants each requested permission and records its name. */
function recordPermissionRequests() {
	const requests = (globalThis.permissionRequests = []);
	navigator.geolocation.getCurrentPosition = (onSuccess) => {
		requests.push('location');
		onSuccess();
	};
	Object.defineProperty(Notification, 'permission', {
		get: () => (requests.includes('notifications') ? 'granted' : 'default'),
	});
	Notification.requestPermission = async () => {
		requests.push('notifications');
		return 'granted';
	};
}

async function openOnboarding(openApp, options) {
	const member = await createMember({ profile: { onboardingCompleted: false } });
	const beforeLoad = (page) => page.addInitScript(recordPermissionRequests);
	return { member, page: await openApp(member, { beforeLoad, ...options }) };
}

const listPermissionRequests = (page) => page.evaluate(() => globalThis.permissionRequests);

test('onboarding saves each answer, asks for a permission only on its switch, and shows once', async ({
	openApp,
}) => {
	// The space that the keyboard leaves on a small phone.
	const viewport = { width: 375, height: 400 };
	const { member, page } = await openOnboarding(openApp, { viewport });
	const nameInput = page.getByLabel('Display name');
	await nameInput.fill('anonymous  MEMBER');
	await getButton(page, 'Continue').click();
	await expect(getText(page, /could be mistaken for a label/)).toBeInViewport({ ratio: 1 });
	await nameInput.fill(' Maya ');
	await nameInput.press('Enter');

	await expect(getText(page, /used only to show air pressure/)).toBeVisible();
	await getButton(page, 'Back').click();
	await expect(nameInput).toHaveValue(/Maya/);
	const getSavedName = async () => (await callApi(member, 'GET', '/me')).displayName;
	await expect.poll(getSavedName).toBe('Maya');
	await nameInput.clear();
	await getButton(page, 'Skip this step').click();
	await expect.poll(getSavedName).toBeNull();
	await getButton(page, 'Back').click();
	await nameInput.fill('Maya');
	await getButton(page, 'Continue').click();
	expect(await listPermissionRequests(page)).toEqual([]);
	await getSwitch(page, 'Location').click();
	await getButton(page, 'Continue').click();
	await getSwitch(page, 'Cycle tracking').click();
	await getButton(page, 'Continue').click();
	await expect(getSwitch(page, 'Every day')).not.toBeChecked();
	expect(await listPermissionRequests(page)).toEqual(['location']);
	await getSwitch(page, 'Every day').click();
	await getButton(page, 'Finish').click();

	await expect(getButton(page, 'Log attack')).toBeVisible();
	expect(await listPermissionRequests(page)).toEqual(['location', 'notifications']);
	await expect
		.poll(() => callApi(member, 'GET', '/me'))
		.toMatchObject({
			onboardingCompleted: true,
			displayName: 'Maya',
			locationEnabled: true,
			cycleTracking: true,
		});
	const tablet = await openApp(await createMember({ email: member.email }), { path: '/check-ins' });
	await expect(getSwitch(tablet, 'Check-in at 20:00')).toBeChecked();

	await getSwitch(tablet, 'Check-in at 20:00').click();
	for (const name of ['Add a check-in', 'Save']) await getButton(tablet, name).click();
	await expect(tablet.getByRole('switch', { checked: true })).toHaveCount(1);
	await expect(tablet.getByRole('switch')).toHaveCount(1);
});

test('one tap skips all of onboarding, offline too, and sets nothing', async ({ openApp }) => {
	const { member, page } = await openOnboarding(openApp, { path: '/history' });
	await expect(getText(page, 'Step 1 of 4')).toBeVisible();
	await page.context().setOffline(true);
	await getButton(page, 'Having an attack? Skip all').click();
	await getButton(page, 'Log attack').click();
	await expect(getText(page, 'Attack logged')).toBeVisible();

	await page.context().setOffline(false);
	await expect
		.poll(() => callApi(member, 'GET', '/me'))
		.toMatchObject({ ...DEFAULT_PROFILE, displayName: null, onboardingCompleted: true });
	expect(await listPermissionRequests(page)).toEqual([]);
	await page.goto('/onboarding');
	await expect(getText(page, 'Attack in progress')).toBeVisible();
});
