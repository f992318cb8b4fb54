import { randomUUID } from 'node:crypto';
import { spaces } from '../../server/community/tables.js';
import { connectDatabase } from '../../server/database/connection.js';
import { createLogger } from '../../server/logging/createLogger.js';
import { grantModerator } from '../../server/moderation/moderatorQueries.js';
import { callApi, createMember } from './api.js';

/** Creates a member who has a display name and has accepted the guidelines. */
export function createPoster(displayName, profile) {
	return createMember({ profile: { displayName, guidelinesAccepted: true, ...profile } });
}

async function createModeratedSpace(moderator) {
	const database = connectDatabase(process.env.PREVIEW_DATABASE_URL, {
		logger: createLogger({ level: 'warn' }),
	});
	try {
		const [space] = await database
			.insert(spaces)
			.values({
				name: `Work and study ${randomUUID().slice(0, 6)}`,
				description: 'Screens, deadlines, sick days and asking for adjustments.',
			})
			.returning();
		await grantModerator(database, { userId: moderator.user.id, spaceIds: [space.id] });
		return space;
	} finally {
		await database.$client.end();
	}
}

/**
 * Creates a space for one test, and its moderator Mara, whose queue holds that space alone.
 *
 * @returns {Promise<{ space: object, moderator: object, publishPost: (member: object, body: string,
 *   options?: { parentId?: string, anonymous?: boolean }) => Promise<object> }>}
 */
export async function createCommunity() {
	const moderator = await createPoster('Mara');
	const space = await createModeratedSpace(moderator);
	const publishPost = (member, body, options) =>
		callApi(member, 'POST', '/posts', { spaceId: space.id, body, anonymous: false, ...options });
	return { space, moderator, publishPost };
}
