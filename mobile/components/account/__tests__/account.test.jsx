import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advanceTime, pressButton, renderApp } from '@/testing/renderApp';

describe('the account screens', () => {
	it('show the sync status, sign out, and explain each refused code request', async () => {
		const codeResponses = [
			{ status: 429, body: { error: { code: 'rate_limited', retryAfterSeconds: 1441 } } },
			{ status: 400, body: { error: { code: 'undeliverable_email' } } },
			{ status: 204 },
		];
		const { services } = await renderApp({
			path: '/account',
			routes: {
				'DELETE /auth/session': () => ({ status: 204 }),
				'POST /auth/code': () => codeResponses.shift(),
			},
		});
		expect(screen.getByText('Up to date')).toBeOnTheScreen();

		await pressButton('Sign out');
		expect(screen.getByText('Sign out of this device?')).toBeOnTheScreen();
		await pressButton('Sign out');
		expect(screen.getByText('You are signed out')).toBeOnTheScreen();
		expect(services.sqlite.databases.size).toBe(0);

		await pressButton('Sign in with email');
		fireEvent.changeText(screen.getByLabelText('Email address'), 'member@fernshade.test');
		fireEvent(screen.getByLabelText('Email address'), 'submitEditing');
		await pressButton('Send code');
		expect(codeResponses).toHaveLength(2);
		expect(screen.getByText(/try again in 25 minutes/)).toBeOnTheScreen();
		await pressButton('Send code');
		expect(screen.getByText(/^We could not send to this address/)).toBeOnTheScreen();

		await pressButton('Send code');
		expect(screen.getByText('Check your email')).toBeOnTheScreen();
		act(() => router.back());
		await advanceTime();
		expect(screen.getByLabelText('Email address')).toHaveDisplayValue('member@fernshade.test');
	});

	it('delete the account only once DELETE is typed', async () => {
		const handleDeletion = jest.fn(() => ({ status: 204 }));
		await renderApp({ path: '/delete-account', routes: { 'DELETE /me': handleDeletion } });
		await pressButton('Continue');
		await pressButton('Delete my account');
		expect(handleDeletion).not.toHaveBeenCalled();

		fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
		await pressButton('Delete my account');
		expect(handleDeletion.mock.calls[0][0]).toEqual({
			confirmation: 'DELETE',
			shouldDeletePostBodies: false,
		});
		expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
	});
});
