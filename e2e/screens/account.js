import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { getCodeField, rejectPushes, requestCode } from '../support/account.js';
import { callApi, createMember } from '../support/api.js';
import { getButton, getText } from '../support/locators.js';
import { createScreenEntry } from '../support/screenEntries.js';

// The signed-out screens keep the display settings of the session that ended. The member starts in
// Migraine Mode because `applyMode` detects a change by the background color.
async function openWelcome({ openApp, applyMode }) {
	const member = await createMember({ profile: { migraineMode: true } });
	const page = await openApp(member);
	await expect(getButton(page, 'Log attack')).toBeVisible();
	await applyMode(page, member);
	await callApi(member, 'DELETE', '/auth/session');
	await expect(getText(page, 'You were signed out')).toBeVisible();
	await page.addStyleTag({ content: '#login-panel { display: none }' });
	return page;
}

function storeSessions(page, { user, token, email }, endedSessions = []) {
	const items = { session: { userId: user.id, token, email }, endedSessions };
	return page.addInitScript((entries) => {
		for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
	}, Object.entries(items));
}

async function openAccountWithRejection({ openApp }) {
	const member = await createMember();
	const page = await openApp(member, { beforeLoad: (newPage) => storeSessions(newPage, member) });
	await rejectPushes(page, 'invalid_record');
	await getButton(page, 'Log attack').click();
	await expect(getText(page, 'Attack logged')).toBeVisible();
	await page.goto('/account');
	await expect(getText(page, 'Partly synced')).toBeVisible();
	return { page, member };
}

export default [
	{
		name: 'account-welcome',
		openInMode: openWelcome,
		mainAction: (page) => getButton(page, 'Sign in with email'),
	},
	{
		name: 'account-privacy',
		async openInMode(fixtures) {
			const page = await openWelcome(fixtures);
			await getButton(page, 'Privacy policy').click();
			await expect(getText(page, 'Your email address')).toBeVisible();
			return page;
		},
		mainAction: (page) => getButton(page, 'Back'),
	},
	{
		name: 'account-sign-in-code',
		async openInMode(fixtures) {
			const page = await openWelcome(fixtures);
			await page.route('**/auth/code', (route) => route.fulfill({ status: 204 }));
			await requestCode(page, 'alexandra.montgomery@fernshade.test');
			await getCodeField(page).fill('1234');
			await getButton(page, 'Sign in').click();
			await expect(page.getByRole('alert')).toBeVisible();
			return page;
		},
		mainAction: (page) => getButton(page, 'Sign in'),
	},
	{
		name: 'account-status',
		open: openAccountWithRejection,
		mainAction: (page) => getButton(page, 'Sync now'),
	},
	createScreenEntry('account-deletion', 'Continue', {
		path: '/delete-account',
		expectedText: 'What is deleted',
	}),
	createScreenEntry('account-deletion-confirmation', 'Delete my account', {
		path: '/delete-account',
		buttons: ['Continue', 'Delete my account'],
		expectedText: 'Type DELETE in capital letters.',
	}),
	{
		name: 'account-home-recovery',
		async open({ openApp }) {
			const member = await createMember();
			const lostSession = { userId: randomUUID(), token: 'unknown', email: member.email };
			const page = await openApp(null, {
				async beforeLoad(newPage) {
					await storeSessions(newPage, member, [lostSession]);
					await newPage.route('**/sync/pull?*', (route) => route.abort());
				},
			});
			await expect(getText(page, 'Your log is not all here yet')).toBeVisible();
			await expect(getButton(page, 'Restore my log')).toBeVisible();
			return { page, member };
		},
		mainAction: (page) => getButton(page, 'Restore my log'),
	},
];
