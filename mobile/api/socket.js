import { io } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 30_000;

/**
 * Connects the member's socket, which emits `sync`, `reply` and `push` and reconnects by itself.
 *
 * @param {{ apiUrl: string, token: string }} options
 * @returns {import('socket.io-client').Socket}
 */
export function connectSocket({ apiUrl, token }) {
	return io(apiUrl, {
		auth: { token },
		forceNew: true,
		transports: ['websocket'],
		reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
	});
}
