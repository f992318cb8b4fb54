import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';

/**
 * Starts a loopback proxy in front of PostgreSQL. `setAvailability(false)` drops its connections
 * and every new one, which simulates an outage. `suspendConnections()` makes the open connections
 * hang, and resolves when one of them next sends a query.
 *
 * @param {string} targetUrl
 * @returns {Promise<{ databaseUrl: string, setAvailability: Function, suspendConnections: Function,
 *   close: () => void }>}
 */
export async function startDatabaseProxy(targetUrl) {
	const { host, port, user, password, database } = new pg.Client(targetUrl);
	const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
	const clientSockets = new Set();
	let isAvailable = true;

	const proxy = net.createServer({ noDelay: true }, (clientSocket) => {
		if (!isAvailable) {
			clientSocket.destroy();
			return;
		}
		const targetSocket = net.connect({ ...target, noDelay: true });
		const sockets = [clientSocket, targetSocket];
		const destroySockets = () => sockets.forEach((socket) => socket.destroy());
		for (const socket of sockets) socket.on('error', destroySockets).on('close', destroySockets);
		clientSockets.add(clientSocket);
		clientSocket.pipe(targetSocket).pipe(clientSocket);
	});
	await once(proxy.listen(0, '127.0.0.1'), 'listening');

	function setAvailability(value) {
		isAvailable = value;
		if (!isAvailable) for (const socket of clientSockets) socket.destroy();
	}

	function suspendConnections() {
		return new Promise((resolve) => {
			for (const socket of clientSockets) socket.unpipe().on('data', resolve).resume();
		});
	}

	const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
	return {
		databaseUrl: `postgres://${credentials}@127.0.0.1:${proxy.address().port}/${database}`,
		setAvailability,
		suspendConnections,
		close() {
			setAvailability(false);
			proxy.close();
		},
	};
}
