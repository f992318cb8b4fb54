import { randomUUID } from 'node:crypto';
import { splitIntoBatches } from '@fernshade/core/collections';
import { DEFAULT_PROFILE } from '@fernshade/core/profile';
import { MAX_PUSH_RECORD_COUNT } from '@fernshade/core/schemas';
import { createMemorySyncServer } from '@fernshade/dev/sync/memorySyncServer';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createAppRoot } from '@/createAppRoot';
import { hideToast } from '@/stores/toastStore';
import { createTestServices } from './createTestServices';
import { installApiAdapter } from './installApiAdapter';

// The app's timers (sync, refetch, toasts) must not outlive a test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function installApiStub({ user, syncServer, routes }) {
	const handlers = {
		'GET /me': () => ({ body: user }),
		'PATCH /me': (changes) => ({ body: Object.assign(user, changes) }),
		...routes,
	};
	installApiAdapter(
		({ method, url, path, params, token, body }) =>
			handlers[`${method} ${url}`]?.(body, params) ??
			(url.startsWith('/sync/') && syncServer.request(method, path, { token, body })),
	);
}

/**
 * Renders the production root on fake timers and waits for the first screen.
 *
 * @param {object} [options]
 * @param {string} [options.path] - Opened after Home.
 * @param {boolean} [options.isSignedIn]
 * @param {object} [options.profile]
 * @param {object[]} [options.records] - On the in-memory sync server; ids and versions are optional.
 * @param {Record<string, Function>} [options.routes] - `'GET /spaces': (body, params) => ({ status, body })`.
 *   Any other request fails as unreachable.
 * @param {object} [options.services]
 * @returns {Promise<{ services: object, user: object }>}
 */
export async function renderApp({
	path,
	isSignedIn = true,
	profile,
	records = [],
	routes,
	services = createTestServices(),
} = {}) {
	const syncServer = createMemorySyncServer();
	const token = syncServer.createAccount();
	const user = {
		id: randomUUID(),
		...DEFAULT_PROFILE,
		onboardingCompleted: true,
		moderatorSpaceIds: [],
		...profile,
	};
	const completeRecord = (record) => ({
		id: randomUUID(),
		updatedAt: '2020-01-01T00:00:00.000Z',
		deleted: false,
		...record,
	});
	for (const batch of splitIntoBatches(records.map(completeRecord), MAX_PUSH_RECORD_COUNT))
		await syncServer.request('POST', '/sync/push', { token, body: { records: batch } });
	if (isSignedIn)
		await services.secureStorage.setItem('session', JSON.stringify({ userId: user.id, token }));
	installApiStub({ user, syncServer, routes });
	hideToast();

	const AppRoot = createAppRoot(services);
	render(<AppRoot />);
	await advanceTime();
	await screen.findAllByRole('heading');
	if (path) await openRoute(path);
	return { services, user };
}

/** Advances the fake timers and applies the updates that follow from them. */
export async function advanceTime(durationMs = 200) {
	// Each commit can start reads whose results arrive on a later timer.
	for (let step = 0; step < 4; step += 1)
		await act(() => jest.advanceTimersByTimeAsync(durationMs / 4));
}

/** Navigates the rendered app and lets the screen load. */
export async function openRoute(path) {
	act(() => router.navigate(path));
	await advanceTime();
}

/** Presses a control by its role and name, and lets the app respond. */
export async function pressControl(role, name) {
	fireEvent.press(screen.getByRole(role, { name }));
	await advanceTime();
}

/** Calls `pressControl` for a button. */
export const pressButton = (name) => pressControl('button', name);
