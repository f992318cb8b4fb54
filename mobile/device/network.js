import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';

export const network = {
	/** Calls `listener(isOnline)` with the current state and on each change; returns the unsubscriber. */
	subscribe(listener) {
		let eventCount = 0;
		// Android sets `isConnected` to false for a transport that it cannot name, such as USB.
		const reportState = ({ type }) => listener(type !== NetworkStateType.NONE);

		async function refreshState() {
			const initialEventCount = eventCount;
			const state = await getNetworkStateAsync();
			if (eventCount === initialEventCount) reportState(state);
		}

		const subscriptions = [
			addNetworkStateListener((state) => {
				eventCount += 1;
				reportState(state);
			}),
			// Android hides the network from a background app and sends no event when that ends.
			AppState.addEventListener('change', (appState) => appState === 'active' && refreshState()),
		];
		refreshState();
		return () => subscriptions.forEach((subscription) => subscription.remove());
	},
};
