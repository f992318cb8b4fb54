/** A push gateway that records every send in memory, for tests and the `/dev/pushes` route. */
export class FakePushGateway {
	#sends = [];
	#deliveryGateway;

	/** @param {{ register: Function, send: Function }} [deliveryGateway] - Also gets each call. */
	constructor(deliveryGateway) {
		this.#deliveryGateway = deliveryGateway;
	}

	async register(token, sessionId) {
		await this.#deliveryGateway?.register(token, sessionId);
	}

	async send(userId, title, body, data) {
		this.#sends.push({ userId, title, body, data });
		await this.#deliveryGateway?.send(userId, title, body, data);
	}

	/**
	 * Gets the recorded sends to a member, oldest first.
	 *
	 * @param {string} userId
	 * @returns {{ userId: string, title: string, body: string, data: object }[]}
	 */
	getSends(userId) {
		return this.#sends.filter((send) => send.userId === userId);
	}
}
