import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@fernshade/core/time';
import { insertPost } from '@fernshade/server/community/createPost.js';
import { followThread } from '@fernshade/server/community/followQueries.js';
import { savePost } from '@fernshade/server/community/savedPostQueries.js';
import { spaces } from '@fernshade/server/community/tables.js';
import { applyModerationAction } from '@fernshade/server/moderation/applyModerationAction.js';
import { upsertReport } from '@fernshade/server/moderation/reportQueries.js';
import { DISPLAY_NAMES_BY_LOGIN, THREADS } from './communityContent.js';
import { seedMember } from './seedMember.js';

const MODERATOR_LOGIN = 'moderator';
const LOGINS = [MODERATOR_LOGIN, 'year', 'decade', ...Object.keys(DISPLAY_NAMES_BY_LOGIN)];

async function seedAuthors(services) {
	const userIdsByLogin = {};
	for (const login of LOGINS) {
		const { user } = await seedMember(services, {
			email: `${login}@fernshade.test`,
			profile: { displayName: DISPLAY_NAMES_BY_LOGIN[login], guidelinesAccepted: true },
			isModerator: login === MODERATOR_LOGIN,
		});
		userIdsByLogin[login] = user.id;
	}
	return userIdsByLogin;
}

function listPostsOldestFirst(storedSpaces) {
	return THREADS.flatMap(({ spaceName, replies = [], ...thread }) => {
		const spaceId = storedSpaces.find(({ name }) => name === spaceName).id;
		const threadId = randomUUID();
		return [
			{ ...thread, id: threadId, spaceId, parentId: null },
			...replies.map((reply) => ({ ...reply, id: randomUUID(), spaceId, parentId: threadId })),
		];
	}).sort((first, second) => second.ageHours - first.ageHours);
}

async function seedPost(transaction, post, { userIdsByLogin, now }) {
	const { id, spaceId, parentId, body, anonymous = false } = post;
	const authorId = userIdsByLogin[post.author];
	const getParameters = (login) => ({ userId: userIdsByLogin[login], postId: id, now });

	await insertPost(transaction, {
		id,
		spaceId,
		parentId,
		body,
		anonymous,
		authorId,
		createdAt: now,
	});
	for (const login of post.followedBy ?? []) await followThread(transaction, getParameters(login));
	for (const login of post.savedBy ?? []) await savePost(transaction, getParameters(login));
	for (const [login, reason] of Object.entries(post.reports ?? {})) {
		await upsertReport(transaction, { ...getParameters(login), reason });
	}
	if (post.isHidden) {
		await applyModerationAction(transaction, { ...getParameters(MODERATOR_LOGIN), action: 'hide' });
	}
}

/**
 * Seeds threads, replies, follows, saved posts, open reports and a hidden post, dated relative to
 * now. It runs after the test logins are seeded.
 *
 * @param {object} services - The server's services.
 * @returns {Promise<void>}
 */
export async function seedCommunity(services) {
	const { database, clock } = services;
	const userIdsByLogin = await seedAuthors(services);
	await database.transaction(async (transaction) => {
		for (const post of listPostsOldestFirst(await transaction.select().from(spaces))) {
			const now = new Date(clock.now() - post.ageHours * HOUR_MS);
			await seedPost(transaction, post, { userIdsByLogin, now });
		}
	});
}
