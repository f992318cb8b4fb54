import { once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { reportError } from '../http/errorHandler.js';
import { AdapterPool } from './adapterPool.js';

// Clients send nothing but the handshake.
const MAX_CLIENT_MESSAGE_BYTES = 4096;

const getUserRoom = (userId) => `user:${userId}`;
const getSessionRoom = (sessionId) => `session:${sessionId}`;

/**
 * Creates the Socket.IO server, whose events reach every process through PostgreSQL.
 * `createServer` attaches and closes it.
 *
 * @param {{ database: object, logger: import('pino').Logger }} dependencies
 * @returns {Promise<{ emitToUser: Function, disconnectSessions: Function, attach: Function, close: Function }>}
 */
export async function createRealtime({ database, logger }) {
	const adapterPool = new AdapterPool(database.$client, logger);
	const io = new Server({
		serveClient: false,
		maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
		adapter: createAdapter(adapterPool, {
			errorHandler: (error) => logger.warn({ error }, 'Socket.IO adapter query failed'),
		}),
	});
	await once(adapterPool, 'listening');

	// Events sent during a database outage are lost. A client that reconnects authenticates again
	// and fetches what it missed.
	adapterPool.on('listening', () => {
		for (const socket of io.sockets.sockets.values()) socket.conn.close();
	});

	return {
		/**
		 * Emits an event to a member's sockets on every process. Call it after the commit.
		 *
		 * @param {string | string[]} userId - One member, or several who get the same payload.
		 * @param {string} event
		 * @param {object} payload
		 * @param {{ exceptSessionId?: string }} [options]
		 */
		emitToUser(userId, event, payload, { exceptSessionId } = {}) {
			const rooms = [userId].flat().map(getUserRoom);
			// Socket.IO treats an empty list of rooms as every socket.
			if (rooms.length === 0) return;
			const excludedRooms = exceptSessionId ? [getSessionRoom(exceptSessionId)] : [];
			io.to(rooms).except(excludedRooms).emit(event, payload);
		},

		/** Closes the sockets of the given sessions on every process. */
		disconnectSessions(sessionIds) {
			if (sessionIds.length > 0) io.in(sessionIds.map(getSessionRoom)).disconnectSockets(true);
		},

		/** Serves sockets on `httpServer`. A refused handshake carries the error code in `data.code`. */
		attach(httpServer, sessionStore) {
			io.use(async (socket, next) => {
				try {
					const { user, session } = await sessionStore.authenticateToken(
						socket.handshake.auth.token,
					);
					socket.data.rooms = [getUserRoom(user.id), getSessionRoom(session.id)];
					next();
				} catch (error) {
					const { code } = reportError(logger, error);
					next(Object.assign(new Error(code), { data: { code } }));
				}
			});
			io.on('connection', (socket) => socket.join(socket.data.rooms));
			io.attach(httpServer);
		},

		/** Closes every socket and the attached HTTP server, which waits for requests in flight. */
		async close() {
			await io.close();
			await adapterPool.close();
		},
	};
}
