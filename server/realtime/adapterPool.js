import { EventEmitter } from 'node:events';
import pg from 'pg';

export const HEARTBEAT_INTERVAL_MS = 30_000;

/**
 * The pool that the Socket.IO adapter sees. Its LISTEN connection is opened outside the shared
 * pool, because the adapter neither handles that connection's errors nor releases it after one.
 * Emits `listening` each time a connection has completed its LISTEN statement.
 */
export class AdapterPool extends EventEmitter {
	#pool;
	#logger;
	#listenerClient;
	#heartbeatTimer;
	#isClosed = false;

	/**
	 * @param {pg.Pool} pool
	 * @param {import('pino').Logger} logger
	 */
	constructor(pool, logger) {
		super();
		this.#pool = pool;
		this.#logger = logger;
	}

	query(text, values) {
		return this.#pool.query(text, values);
	}

	async connect() {
		// A rejection would make the adapter schedule another attempt, even after it is closed.
		if (this.#isClosed) return new Promise(() => {});

		clearInterval(this.#heartbeatTimer);
		const client = new pg.Client(this.#pool.options);
		this.#listenerClient = client;
		const handleFailure = (error) => {
			this.#logger.warn({ error }, 'LISTEN connection failed');
			client.end();
		};
		client.on('error', handleFailure);
		await client.connect();

		// The connection only receives, so nothing else would reveal that it hangs.
		const sendHeartbeat = () => client.query('select 1').catch(handleFailure);
		this.#heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS).unref();

		return {
			on: (event, listener) => client.on(event, listener),
			removeAllListeners: (event) => client.removeAllListeners(event),
			release: () => {},
			// The adapter reconnects after a rejection and again on `end`, which would duplicate events.
			query: (text) => client.query(text).then(() => this.emit('listening'), handleFailure),
		};
	}

	async close() {
		this.#isClosed = true;
		clearInterval(this.#heartbeatTimer);
		await this.#listenerClient.end();
	}
}
