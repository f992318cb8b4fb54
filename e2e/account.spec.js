import { executeStatement } from '../server/testing/databaseAdministration.js';
import {
	getCodeField,
	isTextStored,
	rejectPushes,
	requestCode,
	signIn,
	submitLatestCode,
} from './support/account.js';
import { buildRecord, callApi, createMember, getTimeHoursAgo } from './support/api.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText, openTab } from './support/locators.js';
import { buildAttackRecords } from './support/records.js';

const PRIVATE_NOTE = 'A private note that must not outlive its account';

const expectText = (page, text) => expect(getText(page, text)).toBeVisible();

const createMemberWithAttack = () =>
	createMember({
		records: buildAttackRecords({ startHoursAgo: 100, endHoursAgo: 96, note: PRIVATE_NOTE }),
	});

const skipOnboarding = (page) => getButton(page, /Skip all$/).click();

async function logAttack(page) {
	await getButton(page, 'Log attack').click();
	await getButton(page, 'Save').click();
	await expectText(page, 'Attack in progress');
}

async function openAccountScreen(page) {
	await openTab(page, 'More');
	await getButton(page, 'Account and sync').click();
}

test('sign-in survives a slow server, an unreachable one, a wrong code and a resend', async ({
	openApp,
}) => {
	const { email } = await createMemberWithAttack();
	const page = await openApp(null);
	const retryMessage = /could not be reached\. Check your connection and try again/;
	await expectText(page, /gives no medical advice/);

	await page.route('**/auth/code', () => {});
	await Promise.all([
		page.waitForRequest('**/auth/code'),
		requestCode(page, ` ${email.toUpperCase()} `),
	]);
	await expect(getButton(page, 'Send code')).toBeDisabled();
	await expectText(page, retryMessage);
	await page.unroute('**/auth/code');
	await getButton(page, 'Send code').click();

	await getCodeField(page).fill('00000000');
	await page.context().setOffline(true);
	await getButton(page, 'Sign in').click();
	await expectText(page, retryMessage);
	await page.context().setOffline(false);
	await getButton(page, 'Sign in').click();
	await expectText(page, /^That code is wrong or has expired/);

	await getButton(page, 'Send a new code').click();
	await expectText(page, 'A new code is on its way.');
	await submitLatestCode(page, email);
	await expectText(page, /^Last attack/);
	await openAccountScreen(page);
	await expectText(page, email);
});

test('acceptance check 7: an attack logged offline reaches a second device on reconnect', async ({
	openApp,
}) => {
	const member = await createMember();
	const page = await openApp(member);
	const secondPage = await openApp(await createMember({ email: member.email }));

	await page.context().setOffline(true);
	await logAttack(page);
	await openAccountScreen(page);
	await expectText(page, 'Offline');
	await expectText(page, '1 change');
	await expectText(secondPage, 'No attacks logged yet');

	await page.context().setOffline(false);
	await expectText(secondPage, 'Attack in progress');
	await expectText(page, 'Up to date');
});

test('a first download shows progress and allows logging; a cold start needs no server', async ({
	openApp,
}) => {
	const records = Array.from({ length: 1200 }, (_, index) =>
		buildRecord('earlySign', { at: getTimeHoursAgo(1000 + index) }),
	);
	const member = await createMember({ records });
	const page = await openApp(null);
	const laterPagePattern = /\/sync\/pull\?since=./;
	await page.route(laterPagePattern, () => {});
	await signIn(page, member.email);
	await expectText(page, '1,000 of 1,200 entries');
	await expect(getText(page, 'No attacks logged yet')).toBeHidden();
	await logAttack(page);

	await page.route(`${process.env.PREVIEW_API_URL}/**`, (route) => route.abort());
	await page.reload();
	await getButton(page, 'Add pain point 7').click();
	await openAccountScreen(page);
	await expectText(page, 'Cannot reach the server');
	await expectText(page, '2 changes');

	await page.unrouteAll();
	await getButton(page, 'Sync now').click();
	await expectText(page, 'Up to date');
	const { remainingCount } = await callApi(member, 'GET', '/sync/pull');
	expect(remainingCount).toBe(202);
});

test('signing out warns about a rejected record, syncs, and erases the device', async ({
	openApp,
}) => {
	const member = await createMemberWithAttack();
	const page = await openApp(member);
	await rejectPushes(page, 'account_full');
	await logAttack(page);
	await openAccountScreen(page);
	await expectText(page, 'Your account has reached its limit of entries.');
	await getButton(page, 'Sign out').click();
	await expectText(page, '1 change has not synced');
	expect(await isTextStored(page, PRIVATE_NOTE)).toBe(true);
	await getButton(page, 'Stay signed in').click();

	await page.unrouteAll();
	await getButton(page, 'Sign out').click();
	await Promise.all([
		page.waitForResponse('**/auth/session'),
		getButton(page.getByRole('alertdialog'), 'Sign out').click(),
	]);
	await expectText(page, 'You are signed out');
	expect(await isTextStored(page, PRIVATE_NOTE)).toBe(false);
	await expect(callApi(member, 'GET', '/me')).rejects.toThrow('401');

	await signIn(page, member.email);
	await expectText(page, 'Attack in progress');
});

test('a device signed out by another keeps its unsynced attack from the next member', async ({
	openApp,
}) => {
	const [member, otherMember] = [await createMember(), await createMember()];
	const page = await openApp(member);
	await page.route('**/sync/push', (route) => route.abort());
	await logAttack(page);

	const secondPage = await openApp(await createMember({ email: member.email }));
	await openAccountScreen(secondPage);
	await getButton(secondPage, 'Sign out other devices').click();
	await getButton(secondPage.getByRole('alertdialog'), 'Sign out other devices').click();
	await expectText(page, 'You were signed out');
	await page.unrouteAll();

	await signIn(page, otherMember.email);
	await expectText(page, 'No attacks logged yet');
	await callApi(otherMember, 'DELETE', '/auth/sessions');
	await signIn(page, member.email);
	await secondPage.goto('/');
	await expectText(secondPage, 'Attack in progress');
	expect((await callApi(otherMember, 'GET', '/sync/pull')).records).toEqual([]);
});

test('acceptance check 12: deleting the account erases both devices, and signing in starts empty', async ({
	openApp,
}) => {
	const member = await createMemberWithAttack();
	const page = await openApp(member);
	const offlinePage = await openApp(await createMember({ email: member.email }));
	await offlinePage.context().setOffline(true);
	await logAttack(offlinePage);

	await openAccountScreen(page);
	await getButton(page, 'Delete account').click();
	await expect(getButton(page, 'Export my log first')).toBeVisible();
	await page.getByRole('switch', { name: 'Erase my posts’ text too' }).click();
	await page.context().setOffline(true);
	await expectText(page, 'Deleting your account needs a connection. Nothing has been erased.');
	await expect(getButton(page, 'Continue')).toBeDisabled();
	await page.route('**/me', (route) => route.abort());
	await page.context().setOffline(false);
	await getButton(page, 'Continue').click();

	await page.getByLabel('Type DELETE to confirm').fill('delete');
	await getButton(page, 'Delete my account').click();
	await expectText(page, 'Type DELETE in capital letters.');
	await page.getByLabel('Type DELETE to confirm').fill('DELETE ');
	await getButton(page, 'Delete my account').click();
	await expectText(page, /^Nothing on this device has been erased/);
	expect(await isTextStored(page, PRIVATE_NOTE)).toBe(true);

	await page.unrouteAll();
	const [deletionRequest] = await Promise.all([
		page.waitForRequest((request) => request.method() === 'DELETE'),
		getButton(page, 'Delete my account').click(),
	]);
	expect(deletionRequest.postDataJSON().shouldDeletePostBodies).toBe(true);
	await expectText(page, 'Your account was deleted');
	await offlinePage.context().setOffline(false);

	for (const device of [page, offlinePage]) {
		await expectText(device, 'Your account was deleted');
		expect(await isTextStored(device, PRIVATE_NOTE)).toBe(false);
		expect(await device.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.user.id);
	}

	await signIn(page, member.email);
	await Promise.all([
		page.waitForResponse((response) => response.request().method() === 'PATCH'),
		skipOnboarding(page),
	]);
	await signIn(offlinePage, member.email);
	await expectText(offlinePage, 'No attacks logged yet');
	await expectText(page, 'No attacks logged yet');
});

test('after a restore lost the account, signing in again offers the copy on the device', async ({
	openApp,
}) => {
	const member = await createMemberWithAttack();
	const page = await openApp(null);
	await signIn(page, member.email);
	await expectText(page, /^Last attack/);

	// Unlike a deletion, a restore leaves no trace of the account's tokens.
	await executeStatement(
		process.env.PREVIEW_DATABASE_URL,
		`delete from users where id = '${member.user.id}'`,
	);
	await page.reload();
	await signIn(page, member.email);
	await skipOnboarding(page);
	await expectText(page, 'No attacks logged yet');
	await getButton(page, 'Restore my log').click();
	await expectText(page, /^Last attack/);

	const newMember = await createMember({ email: member.email });
	await expect
		.poll(async () => (await callApi(newMember, 'GET', '/sync/pull')).records)
		.toMatchObject([{ note: PRIVATE_NOTE }]);
});
