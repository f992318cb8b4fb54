import { and, eq, sql } from 'drizzle-orm';
import { assertPostVisible } from '../community/postingRules.js';
import { getStoredPost } from '../community/postQueries.js';
import { reports } from './tables.js';

/** A literal, so that it matches the predicate of `reports_open_index`. */
export const isReportOpen = sql`${reports.state} = 'open'`;

/**
 * Opens a report with a copy of the post's text. Reporting the same text again only changes the
 * reason; an edited text gets a report of its own.
 *
 * @param {object} database
 * @param {{ userId: string, postId: string, reason: string, now: Date }} parameters
 * @returns {Promise<void>}
 */
export function upsertReport(database, { userId, postId, reason, now }) {
	return database.transaction(async (transaction) => {
		const post = await getStoredPost(transaction, postId, { shouldLock: true });
		assertPostVisible(post);
		const isRepeat = and(
			isReportOpen,
			eq(reports.postId, postId),
			eq(reports.reporterId, userId),
			eq(reports.reportedBody, post.body),
		);
		const { rowCount } = await transaction.update(reports).set({ reason }).where(isRepeat);
		if (rowCount > 0) return;
		await transaction
			.insert(reports)
			.values({ postId, reporterId: userId, reason, reportedBody: post.body, createdAt: now });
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
