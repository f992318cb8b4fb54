import { eq } from 'drizzle-orm';
import { users } from '../account/tables.js';
import { moderationActions, reports } from '../moderation/tables.js';
import { isNotifiedReply } from '../notifications/inboxQueries.js';
import { notifications } from '../notifications/tables.js';
import { spaceName } from './postView.js';
import { blocks, follows, posts, savedPosts } from './tables.js';

function pickColumns(table, ...keys) {
	return Object.fromEntries(keys.map((key) => [key, table[key]]));
}

/**
 * Collects a member's own community records. It includes the text of their hidden posts, and
 * refers to other members' posts by id alone.
 *
 * @param {object} database
 * @param {string} userId
 * @returns {Promise<Record<string, object[]>>} One array per record type.
 */
export async function exportCommunityRecords(database, userId) {
	const selectRows = (table, ownerKey, fields) =>
		database.select(fields).from(table).where(eq(table[ownerKey], userId));

	return {
		posts: await selectRows(posts, 'authorId', {
			...pickColumns(posts, 'id', 'spaceId', 'parentId', 'anonymous', 'body', 'state'),
			...pickColumns(posts, 'createdAt', 'editedAt'),
			spaceName,
		}).orderBy(posts.sequence),
		follows: await selectRows(follows, 'userId', { postId: follows.postId }),
		savedPosts: await selectRows(savedPosts, 'userId', { postId: savedPosts.postId }),
		blocks: await selectRows(blocks, 'userId', {
			...pickColumns(blocks, 'postId', 'createdAt'),
			displayName: users.displayName,
		})
			.leftJoin(users, eq(users.id, blocks.blockedUserId))
			.orderBy(blocks.sequence),
		// Without `state`: 'actioned' on a visible post would reveal that its author is suspended.
		reports: await selectRows(
			reports,
			'reporterId',
			pickColumns(reports, 'postId', 'reason', 'createdAt'),
		).orderBy(reports.sequence),
		notifications: await selectRows(notifications, 'userId', {
			postId: posts.parentId,
			replyId: posts.id,
			read: notifications.read,
			createdAt: posts.createdAt,
		})
			.innerJoin(posts, isNotifiedReply)
			.orderBy(posts.sequence),
		moderationActions: await selectRows(
			moderationActions,
			'moderatorId',
			pickColumns(moderationActions, 'postId', 'action', 'suspensionDays', 'createdAt'),
		).orderBy(moderationActions.sequence),
	};
}
