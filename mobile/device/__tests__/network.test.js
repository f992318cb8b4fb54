import { setImmediate as flushPromises } from 'node:timers/promises';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { network } from '../network';

jest.mock('expo-network', () => ({
	...jest.requireActual('expo-network'),
	addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
	getNetworkStateAsync: jest.fn(),
}));

const ONLINE_STATE = { type: 'WIFI', isConnected: true };
const OFFLINE_STATE = { type: 'NONE', isConnected: false };

const emitNetworkState = (state) => addNetworkStateListener.mock.lastCall[0](state);
const emitAppState = (appState) => AppState.addEventListener.mock.lastCall[1](appState);

function subscribeWithState(initialState) {
	const reportedValues = [];
	getNetworkStateAsync.mockResolvedValue(initialState);
	const unsubscribe = network.subscribe((isOnline) => reportedValues.push(isOnline));
	return { reportedValues, unsubscribe };
}

describe('subscribe', () => {
	it('reports the initial state and each change', async () => {
		const { reportedValues } = subscribeWithState(OFFLINE_STATE);
		await flushPromises();
		emitNetworkState(ONLINE_STATE);
		emitNetworkState(OFFLINE_STATE);
		expect(reportedValues).toEqual([false, true, false]);
	});

	it('treats an unknown transport as online', async () => {
		const { reportedValues } = subscribeWithState({ type: 'UNKNOWN', isConnected: false });
		await flushPromises();
		expect(reportedValues).toEqual([true]);
	});

	it('discards a read that resolves after a newer event', async () => {
		const { reportedValues } = subscribeWithState(OFFLINE_STATE);
		emitNetworkState(ONLINE_STATE);
		await flushPromises();
		expect(reportedValues).toEqual([true]);
	});

	it('reads the state again in the foreground', async () => {
		const { reportedValues } = subscribeWithState(OFFLINE_STATE);
		getNetworkStateAsync.mockResolvedValue(ONLINE_STATE);
		emitAppState('background');
		emitAppState('active');
		await flushPromises();
		expect(reportedValues).toEqual([false, true]);
	});

	it('removes both listeners', () => {
		subscribeWithState(ONLINE_STATE).unsubscribe();
		for (const addListener of [addNetworkStateListener, AppState.addEventListener])
			expect(addListener.mock.results.at(-1).value.remove).toHaveBeenCalledTimes(1);
	});
});
