const THROTTLE_INTERVAL_MS = 200;

/**
 * Creates the function that tells a member's other sessions to pull. A session's first call emits
 * `sync` at once; further calls within the throttle interval share one event at its end.
 *
 * @param {{ realtime: { emitToUser: Function } }} services
 * @returns {(userId: string, sessionId: string) => void}
 */
export function createSyncNotifier({ realtime }) {
	const hasPendingEventBySessionId = new Map();

	return function notifyOtherSessions(userId, sessionId) {
		const isThrottled = hasPendingEventBySessionId.has(sessionId);
		hasPendingEventBySessionId.set(sessionId, isThrottled);
		if (isThrottled) return;

		realtime.emitToUser(userId, 'sync', {}, { exceptSessionId: sessionId });
		setTimeout(() => {
			const hasPendingEvent = hasPendingEventBySessionId.get(sessionId);
			hasPendingEventBySessionId.delete(sessionId);
			if (hasPendingEvent) notifyOtherSessions(userId, sessionId);
		}, THROTTLE_INTERVAL_MS).unref();
	};
}
