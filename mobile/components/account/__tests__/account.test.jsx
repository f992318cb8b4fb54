import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '@/testing/renderApp';

describe('the account screens', () => {
	it('show the sync status, sign out, and name the wait after too many codes', async () => {
		const error = { code: 'rate_limited', retryAfterSeconds: 1441 };
		const { services } = await renderApp({
			path: '/account',
			routes: {
				'DELETE /auth/session': () => ({ status: 204 }),
				'POST /auth/code': () => ({ status: 429, body: { error } }),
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
		await pressButton('Send code');
		expect(screen.getByText(/try again in 25 minutes/)).toBeOnTheScreen();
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
