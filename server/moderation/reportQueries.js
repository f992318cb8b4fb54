import { and, sql } from 'drizzle-orm';
import { assertPostVisible } from '../community/postingRules.js';
import { getStoredPost } from '../community/postQueries.js';
import { reports } from './tables.js';

/** A literal, so that it matches the predicate of `reports_open_index`. */
export const isReportOpen = sql`${reports.state} = 'open'`;

/**
 * Opens a report with a copy of the post's text. A member's repeat only changes its reason.
 *
 * @param {object} database
 * @param {{ userId: string, postId: string, reason: string, now: Date }} parameters
 * @returns {Promise<void>}
 */
export function createReport(database, { userId, postId, reason, now }) {
	return database.transaction(async (transaction) => {
		const post = await getStoredPost(transaction, postId, { shouldLock: true });
		assertPostVisible(post);
		await transaction
			.insert(reports)
			.values({ postId, reporterId: userId, reason, reportedBody: post.body, createdAt: now })
			.onConflictDoUpdate({
				target: [reports.postId, reports.reporterId],
				targetWhere: isReportOpen,
				set: { reason },
			});
	});
}

/**
 * Closes the matching open reports and erases their copies of the reported text.
 *
 * @param {object} transaction
 * @param {import('drizzle-orm').SQL} condition
 * @param {{ state: 'actioned' | 'dismissed', moderatorId?: string }} resolution
 * @returns {Promise<void>}
 */
export async function resolveReports(transaction, condition, resolution) {
	await transaction
		.update(reports)
		.set({ ...resolution, reportedBody: null })
		.where(and(isReportOpen, condition));
}
