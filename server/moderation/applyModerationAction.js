import { DAY_MS } from '@fernshade/core/time';
import { eq, sql } from 'drizzle-orm';
import { users } from '../account/tables.js';
import { getStoredPost } from '../community/postQueries.js';
import { isSpaceModerator } from '../community/postView.js';
import { posts } from '../community/tables.js';
import { HttpError } from '../http/HttpError.js';
import { hasConflictOfInterest } from './moderatorQueries.js';
import { resolveReports } from './reportQueries.js';
import { moderationActions, reports } from './tables.js';

/** The actions that decide in favor of a post's author. */
export const APPROVAL_ACTIONS = ['restore', 'dismiss'];

async function authorizeAction(transaction, { userId, postId, action }) {
	const [{ isModerator, isConflicted }] = await transaction
		.select({
			isModerator: isSpaceModerator(userId, posts.spaceId),
			isConflicted: hasConflictOfInterest(userId),
		})
		.from(posts)
		.where(eq(posts.id, postId));
	if (!isModerator) {
		throw new HttpError(403, 'not_moderator', `Post ${postId} is outside the member's spaces`);
	}
	if (isConflicted && APPROVAL_ACTIONS.includes(action)) {
		throw new HttpError(403, 'own_post', `Another moderator must ${action} post ${postId}`);
	}
}

async function suspendAuthor(transaction, { authorId }, { days, now }) {
	const suspensionEnd = new Date(now.getTime() + days * DAY_MS);
	await transaction
		.update(users)
		.set({ suspendedUntil: sql`greatest(${users.suspendedUntil}, ${suspensionEnd})` })
		.where(eq(users.id, authorId));
}

function getPostChanges({ state }, { action, sequence }) {
	if (action === 'hide' && state === 'visible') return { state: 'hidden', hideSequence: sequence };
	if (action === 'restore' && state === 'hidden') return { state: 'visible' };
	return null;
}

async function recordDecision(transaction, { userId, postId, action, days, now }) {
	const post = await getStoredPost(transaction, postId, { shouldLock: true });
	const [record] = await transaction
		.insert(moderationActions)
		.values({ postId, moderatorId: userId, action, suspensionDays: days, createdAt: now })
		.returning();
	const changes = getPostChanges(post, record);
	if (changes) await transaction.update(posts).set(changes).where(eq(posts.id, postId));
	await resolveReports(transaction, eq(reports.postId, postId), {
		state: APPROVAL_ACTIONS.includes(action) ? 'dismissed' : 'actioned',
		moderatorId: userId,
	});
}

/**
 * Applies and records a moderator's decision, and resolves the post's open reports. It succeeds
 * alike for an author who is deleted or already suspended, so it tells nothing about them.
 *
 * @param {object} database
 * @param {object} decision
 * @param {string} decision.userId - The moderator.
 * @param {string} decision.postId
 * @param {'hide' | 'restore' | 'dismiss' | 'suspend'} decision.action
 * @param {number} [decision.days] - For `suspend`.
 * @param {boolean} [decision.shouldHidePost] - For `suspend`.
 * @param {Date} decision.now
 * @returns {Promise<void>}
 * @throws {HttpError} 403 `not_moderator` or `own_post`.
 */
export function applyModerationAction(database, decision) {
	return database.transaction(async (transaction) => {
		const post = await getStoredPost(transaction, decision.postId);
		await authorizeAction(transaction, decision);
		// The user is locked before the post, as in posting and account deletion.
		if (decision.action === 'suspend') await suspendAuthor(transaction, post, decision);
		await recordDecision(transaction, decision);
		if (decision.shouldHidePost) {
			await recordDecision(transaction, { ...decision, action: 'hide', days: null });
		}
	});
}
