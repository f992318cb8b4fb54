import { EventEmitter } from 'node:events';
import pg from 'pg';

/**
 * The pool that the Socket.IO adapter sees. Its LISTEN connection is opened outside the shared
 * pool, because the adapter neither handles that connection's errors nor releases it after one.
 * Emits `listening` each time a connection has completed its LISTEN statement.
 */
export class AdapterPool extends EventEmitter {
	#pool;
	#logger;
	#listenerClient;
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

		const client = new pg.Client(this.#pool.options);
		this.#listenerClient = client;
		client.on('error', (error) => this.#logger.warn({ error }, 'LISTEN connection failed'));
		client.once('drain', () => this.emit('listening'));
		await client.connect();
		return Object.assign(client, { release: () => {} });
	}

	async close() {
		this.#isClosed = true;
		await this.#listenerClient.end();
	}
}
