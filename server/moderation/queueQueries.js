import { REPORT_REASONS } from '@fernshade/core/schemas';
import { and, eq, inArray, min, sql } from 'drizzle-orm';
import { selectPosts } from '../community/postQueries.js';
import { getPostFields, hasRow, spaceName, threads } from '../community/postView.js';
import { serializePost } from '../community/serializePost.js';
import { posts } from '../community/tables.js';
import { HttpError } from '../http/HttpError.js';
import { readPage } from '../http/pagination.js';
import { APPROVAL_ACTIONS } from './applyModerationAction.js';
import { getModeratorSpaceIds, hasConflictOfInterest } from './moderatorQueries.js';
import { isReportOpen } from './reportQueries.js';
import { moderationActions, reports } from './tables.js';

const MODERATION_VIEW = { isModerationView: true };
const ACTIONS_BY_POST_STATE = {
	visible: ['hide', 'dismiss', 'suspend'],
	hidden: ['restore', 'suspend'],
	deleted: ['dismiss', 'suspend'],
};

async function createScopeCondition(database, userId) {
	const spaceIds = await getModeratorSpaceIds(database, userId);
	if (spaceIds.length === 0) {
		throw new HttpError(403, 'not_moderator', 'The member moderates no space');
	}
	return inArray(posts.spaceId, spaceIds);
}

function selectItems(database, userId, fields) {
	return selectPosts(database, userId, {
		...fields,
		thread: getPostFields(threads, userId),
		spaceName,
		isConflicted: hasConflictOfInterest(userId),
	}).leftJoin(threads, eq(threads.id, posts.parentId));
}

function serializeItem(row) {
	return {
		post: serializePost(row.post, MODERATION_VIEW),
		thread: row.post.parentId && serializePost(row.thread, MODERATION_VIEW),
		spaceName: row.spaceName,
		actions: ACTIONS_BY_POST_STATE[row.post.state].filter(
			(action) => !(row.isConflicted && APPROVAL_ACTIONS.includes(action)),
		),
	};
}

function selectReportSummaries(database) {
	return database
		.select({
			postId: reports.postId,
			priority: sql`min((${reports.reason} <> 'harmful')::integer)`.as('priority'),
			firstSequence: min(reports.sequence).as('first_sequence'),
			firstReportedAt: min(reports.createdAt).as('first_reported_at'),
			reasons: sql`array_agg(${reports.reason})`.as('reasons'),
			bodies: sql`array_agg(${reports.reportedBody} order by ${reports.sequence})`.as('bodies'),
		})
		.from(reports)
		.where(isReportOpen)
		.groupBy(reports.postId)
		.as('report_summaries');
}

function serializeQueueItem(row) {
	return {
		...serializeItem(row),
		reasons: REPORT_REASONS.map((reason) => ({
			reason,
			count: row.reasons.filter((value) => value === reason).length,
		})).filter(({ count }) => count > 0),
		reportCount: row.reasons.length,
		reportedBodies: [...new Set(row.bodies)],
		firstReportedAt: row.firstReportedAt,
	};
}

/**
 * Lists the reported posts of a moderator's spaces: harmful first, then oldest first.
 *
 * @param {object} database
 * @param {{ userId: string, cursor?: unknown }} parameters
 * @returns {Promise<{ items: object[], nextCursor: string | null, totalCount: number }>}
 * @throws {HttpError} 403 `not_moderator`.
 */
export async function listReportedPosts(database, { userId, cursor }) {
	const isInScope = await createScopeCondition(database, userId);
	const summaries = selectReportSummaries(database);
	const { reasons, bodies, firstReportedAt } = summaries;
	const createQuery = (fields) =>
		selectItems(database, userId, { ...fields, reasons, bodies, firstReportedAt }).innerJoin(
			summaries,
			eq(summaries.postId, posts.id),
		);
	const hasOpenReport = hasRow(reports, eq(reports.postId, posts.id), isReportOpen);

	const [page, totalCount] = await Promise.all([
		readPage(createQuery, {
			where: isInScope,
			keys: [summaries.priority, summaries.firstSequence],
			cursor,
			serializeRow: serializeQueueItem,
		}),
		database.$count(posts, and(isInScope, hasOpenReport)),
	]);
	return { ...page, totalCount };
}

/**
 * Lists the hidden posts of a moderator's spaces, last hidden first.
 *
 * @param {object} database
 * @param {{ userId: string, cursor?: unknown }} parameters
 * @returns {Promise<{ items: object[], nextCursor: string | null }>}
 * @throws {HttpError} 403 `not_moderator`.
 */
export async function listHiddenPosts(database, { userId, cursor }) {
	const createQuery = (fields) =>
		selectItems(database, userId, { ...fields, hiddenAt: moderationActions.createdAt }).innerJoin(
			moderationActions,
			eq(moderationActions.sequence, posts.hideSequence),
		);
	return readPage(createQuery, {
		where: and(await createScopeCondition(database, userId), eq(posts.state, 'hidden')),
		keys: [posts.hideSequence],
		isDescending: true,
		cursor,
		serializeRow: (row) => ({ ...serializeItem(row), hiddenAt: row.hiddenAt }),
	});
}
