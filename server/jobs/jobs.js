import { HOUR_MS } from '@fernshade/core/time';
import { logUnmoderatedSpaces } from '../moderation/moderatorQueries.js';
import { deleteExpiredPushRows } from '../notifications/pushQueries.js';
import { loadPressureFeed } from '../pressure/loadPressureFeed.js';
import { deleteExpiredReadings } from '../pressure/retention.js';
import { deleteExpiredRows } from './deleteExpiredRows.js';

/**
 * Each job's `run(services, { signal })` is called at start, and again every `intervalMs` if it has
 * one. Every process runs every job, so a job must be safe to run concurrently.
 */
export const JOBS = [
	{ name: 'delete-expired-rows', intervalMs: HOUR_MS, run: deleteExpiredRows },
	{ name: 'delete-expired-push-rows', intervalMs: HOUR_MS, run: deleteExpiredPushRows },
	{ name: 'load-pressure-feed', intervalMs: HOUR_MS, run: loadPressureFeed },
	{ name: 'delete-expired-readings', intervalMs: HOUR_MS, run: deleteExpiredReadings },
	{ name: 'log-unmoderated-spaces', run: logUnmoderatedSpaces },
];
