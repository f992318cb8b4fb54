import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createSyncNotifier } from '../createSyncNotifier.js';

describe('createSyncNotifier', () => {
	it('emits at once for each session, and once more after a burst', ({ mock }) => {
		mock.timers.enable({ apis: ['setTimeout'] });
		const sourceSessionIds = [];
		const emitToUser = (_userId, _event, _payload, { exceptSessionId }) =>
			sourceSessionIds.push(exceptSessionId);
		const notifyOtherSessions = createSyncNotifier({ realtime: { emitToUser } });

		for (const sessionId of ['phone', 'phone', 'tablet', 'phone'])
			notifyOtherSessions('user', sessionId);
		assert.deepEqual(sourceSessionIds, ['phone', 'tablet']);
		mock.timers.tick(200);
		mock.timers.tick(200);
		assert.deepEqual(sourceSessionIds, ['phone', 'tablet', 'phone']);
		notifyOtherSessions('user', 'phone');
		assert.equal(sourceSessionIds.length, 4);
	});
});
