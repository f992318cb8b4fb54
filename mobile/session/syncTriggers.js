import { focusManager, onlineManager } from '@tanstack/react-query';

export const SOCKET_RETRY_DELAY_MS = 15_000;

/**
 * Calls `listener` whenever the device comes online or the app returns to the foreground.
 *
 * @param {() => void} listener
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToResume(listener) {
	const unsubscribers = [onlineManager, focusManager].map((manager) =>
		manager.subscribe((isActive) => isActive && listener()),
	);
	return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/**
 * Requests a sync when the socket connects or announces changes, and when the server closes or
 * refuses it: that sync's 401 is how a device learns at once of a sign-out or an account deletion.
 *
 * @param {import('socket.io-client').Socket} socket
 * @param {() => void} requestSync
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToSocket(socket, requestSync) {
	let timerId;

	function handleConnectionLoss() {
		if (socket.active) return;
		requestSync();
		// Socket.IO does not retry a refusal, but a database outage causes one too.
		clearTimeout(timerId);
		timerId = setTimeout(() => socket.connect(), SOCKET_RETRY_DELAY_MS);
	}

	const listeners = Object.entries({
		connect: requestSync,
		sync: requestSync,
		connect_error: handleConnectionLoss,
		disconnect: handleConnectionLoss,
	});
	for (const [event, listener] of listeners) socket.on(event, listener);
	return () => {
		clearTimeout(timerId);
		for (const [event, listener] of listeners) socket.off(event, listener);
	};
}
