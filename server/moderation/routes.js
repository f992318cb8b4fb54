import { reportRequestSchema, suspensionRequestSchema } from '@fernshade/core/schemas';
import { HOUR_MS } from '@fernshade/core/time';
import { Router } from 'express';
import { createHandlerFactory } from '../http/createHandlerFactory.js';
import { applyModerationAction } from './applyModerationAction.js';
import { listHiddenPosts, listReportedPosts } from './queueQueries.js';
import { upsertReport } from './reportQueries.js';

const REPORT_RATE_LIMIT = { name: 'reports', maxCount: 30, windowMs: HOUR_MS };

/**
 * Creates the routes of reports, the moderation queue and moderators' actions.
 *
 * @param {object} services
 * @returns {Router}
 */
export function createModerationRouter(services) {
	const createHandler = createHandlerFactory(services);
	const router = Router();

	async function submitReport(database, report) {
		await services.rateLimiter.consumeQuota(REPORT_RATE_LIMIT, report.userId);
		await upsertReport(database, report);
	}

	function addActionRoute(action, bodySchema) {
		const applyAction = (database, decision) =>
			applyModerationAction(database, { ...decision, action });
		router.post(`/moderation/posts/:postId/${action}`, createHandler(applyAction, bodySchema));
	}

	router.post('/posts/:postId/report', createHandler(submitReport, reportRequestSchema));
	router.get('/moderation/reports', createHandler(listReportedPosts));
	router.get('/moderation/hidden', createHandler(listHiddenPosts));
	addActionRoute('hide');
	addActionRoute('restore');
	addActionRoute('dismiss');
	addActionRoute('suspend', suspensionRequestSchema);

	return router;
}
