import { MAX_PUSH_RECORD_COUNT, pushRequestSchema } from '@fernshade/core/schemas';
import { Router } from 'express';
import { HttpError } from '../http/HttpError.js';
import { parseInput } from '../http/parseInput.js';
import { createPushQueue } from './createPushQueue.js';
import { createSyncNotifier } from './createSyncNotifier.js';
import { parseCursor } from './cursor.js';
import { pullRecords } from './pullRecords.js';
import { pushRecords } from './pushRecords.js';

/**
 * Creates the routes that sync the signed-in member's tracking records.
 *
 * @param {object} services
 * @returns {Router}
 */
export function createSyncRouter(services) {
	const enqueuePush = createPushQueue((userId, records) => pushRecords(services, userId, records));
	const notifyOtherSessions = createSyncNotifier(services);
	const router = Router();

	router.post('/sync/push', async ({ body, user, session }, response) => {
		const { records } = parseInput(pushRequestSchema, body);
		if (records.length > MAX_PUSH_RECORD_COUNT) {
			const message = `records has ${records.length} entries; the maximum is ${MAX_PUSH_RECORD_COUNT}`;
			throw new HttpError(413, 'payload_too_large', message);
		}
		const results = await enqueuePush(user.id, records);
		if (results.some(({ status }) => status === 'applied')) {
			notifyOtherSessions(user.id, session.id);
		}
		response.json({ results });
	});

	router.get('/sync/pull', async ({ query, user }, response) => {
		response.json(await pullRecords(services, user, parseCursor(query.since)));
	});

	return router;
}
