import { io } from 'socket.io-client';

/**
 * Resolves with the payload of the next `event`. Call it before the action that emits.
 *
 * @param {import('socket.io-client').Socket} socket
 * @param {string} event
 * @returns {Promise<any>}
 */
export function waitForEvent(socket, event) {
	return new Promise((resolve) => socket.once(event, resolve));
}

/**
 * Creates an API client. `request(method, path, body?)` and its shorthands `get`, `post`, `put`,
 * `patch` and `delete` resolve with `{ status, headers, body }` for every status. `connectSocket()`
 * resolves with a connected socket, which collects `{ event, payload }` in `receivedEvents`.
 *
 * @param {string} url
 * @param {{ token?: string, headers?: Record<string, string> }} [options]
 * @returns {object}
 */
export function createTestClient(url, { token, headers } = {}) {
	async function request(method, path, body) {
		const response = await fetch(url + path, {
			method,
			headers: {
				...(token && { authorization: `Bearer ${token}` }),
				...(body !== undefined && { 'content-type': 'application/json' }),
				...headers,
			},
			body: JSON.stringify(body),
		});
		const isJson = response.headers.get('content-type')?.startsWith('application/json');
		return {
			status: response.status,
			headers: response.headers,
			body: await (isJson ? response.json() : response.text()),
		};
	}

	function connectSocket() {
		const socket = io(url, {
			auth: { token },
			transports: ['websocket'],
			forceNew: true,
			reconnection: false,
		});
		socket.receivedEvents = [];
		socket.onAny((event, payload) => socket.receivedEvents.push({ event, payload }));
		return new Promise((resolve, reject) => {
			socket.once('connect', () => resolve(socket)).once('connect_error', reject);
		});
	}

	return {
		request,
		get: (path) => request('GET', path),
		post: (path, body) => request('POST', path, body),
		put: (path, body) => request('PUT', path, body),
		patch: (path, body) => request('PATCH', path, body),
		delete: (path, body) => request('DELETE', path, body),
		connectSocket,
	};
}
