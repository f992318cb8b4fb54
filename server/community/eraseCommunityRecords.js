import { eq, inArray } from 'drizzle-orm';
import { resolveReports } from '../moderation/reportQueries.js';
import { reports } from '../moderation/tables.js';
import { copyMemberBlocksToPosts } from './blockQueries.js';
import { erasePosts } from './changePost.js';
import { posts } from './tables.js';

/**
 * Runs the community's step of account deletion. Foreign keys do the rest: they detach the
 * member's posts, reports and moderation actions, and delete their other rows.
 *
 * @param {object} transaction
 * @param {{ userId: string, shouldDeletePostBodies: boolean }} options
 * @returns {Promise<void>}
 */
export async function eraseCommunityRecords(transaction, { userId, shouldDeletePostBodies }) {
	if (!shouldDeletePostBodies) {
		await copyMemberBlocksToPosts(transaction, userId);
		return;
	}
	const isOwnPost = eq(posts.authorId, userId);
	await erasePosts(transaction, isOwnPost);
	const ownPostIds = transaction.select({ id: posts.id }).from(posts).where(isOwnPost);
	await resolveReports(transaction, inArray(reports.postId, ownPostIds), { state: 'dismissed' });
}
