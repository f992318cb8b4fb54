import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
	/** Calls `listener(isOnline)` with the current state and on each change; returns the unsubscriber. */
	subscribe(listener) {
		const reportState = (state) => listener(state.isConnected !== false);
		getNetworkStateAsync().then(reportState);
		const subscription = addNetworkStateListener(reportState);
		return () => subscription.remove();
	},
};
