import { storePushMessage } from './pushQueries.js';
import { pushTokens } from './tables.js';

/** Delivers push messages without a vendor: it stores each one and emits it on the user's socket. */
export class PushGateway {
	#services;
	#batchesByContent = new Map();

	/** @param {{ database: object, realtime: object, clock: { now: () => number } }} services */
	constructor(services) {
		this.#services = services;
	}

	/**
	 * Records the device of a session, until that session ends.
	 *
	 * @param {string} token - A random device id.
	 * @param {string} sessionId
	 * @returns {Promise<void>}
	 */
	async register(token, sessionId) {
		await this.#services.database
			.insert(pushTokens)
			.values({ sessionId, token })
			.onConflictDoUpdate({ target: pushTokens.sessionId, set: { token } });
	}

	/**
	 * Sends a message to all devices of a member. Synchronous calls with equal content share one
	 * statement and one broadcast.
	 *
	 * @param {string} userId
	 * @param {string} title
	 * @param {string} body
	 * @param {{ threadId?: string, notificationId?: string }} [data] - What a tap opens.
	 * @returns {Promise<void>}
	 */
	send(userId, title, body, data = {}) {
		const batch = this.#getBatch({ title, body, data });
		batch.userIds.push(userId);
		return batch.completion;
	}

	#getBatch(content) {
		const key = JSON.stringify(content);
		if (!this.#batchesByContent.has(key)) {
			const userIds = [];
			const completion = Promise.resolve().then(() => {
				this.#batchesByContent.delete(key);
				return this.#deliverMessage(userIds, content);
			});
			this.#batchesByContent.set(key, { userIds, completion });
		}
		return this.#batchesByContent.get(key);
	}

	async #deliverMessage(userIds, content) {
		const { database, realtime, clock } = this.#services;
		const now = new Date(clock.now());
		const message = await storePushMessage(database, { userIds, content, now });
		realtime.emitToUser(userIds, 'push', message);
	}
}
