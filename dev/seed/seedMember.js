import { randomUUID } from 'node:crypto';
import { MAX_PUSH_RECORD_COUNT } from '@fernshade/core/schemas';
import { findUserForUpdate } from '@fernshade/server/account/queries.js';
import { computeAuthSubject } from '@fernshade/server/auth/authSubject.js';
import { spaces } from '@fernshade/server/community/tables.js';
import { HttpError } from '@fernshade/server/http/HttpError.js';
import { grantModerator } from '@fernshade/server/moderation/moderatorQueries.js';
import { pushRecords } from '@fernshade/server/sync/pushRecords.js';
import { createMember } from '@fernshade/server/testing/createMember.js';

async function storeRecords(services, userId, records) {
	for (let offset = 0; offset < records.length; offset += MAX_PUSH_RECORD_COUNT) {
		const batch = records.slice(offset, offset + MAX_PUSH_RECORD_COUNT);
		const results = await pushRecords(services, userId, batch);
		const index = results.findIndex(({ status }) => status === 'rejected');
		if (index >= 0) {
			const { code, message } = results[index].error;
			throw new HttpError(400, code, `records.${offset + index}: ${message}`);
		}
	}
}

async function grantAllSpaces({ database }, userId) {
	const spaceIds = (await database.select().from(spaces).orderBy(spaces.id)).map(({ id }) => id);
	await grantModerator(database, { userId, spaceIds });
	return spaceIds;
}

/**
 * Creates or updates a member, stores tracking records and opens a session. A new member has
 * completed onboarding unless `profile` says otherwise.
 *
 * @param {object} services - The server's services.
 * @param {{ email?: string, profile?: object, records?: object[], isModerator?: boolean }} [options]
 * @returns {Promise<{ email: string, token: string, user: object }>}
 * @throws {HttpError} 400, naming the first rejected record.
 */
export async function seedMember(
	services,
	{ email = `${randomUUID()}@fernshade.test`, profile, records = [], isModerator = false } = {},
) {
	const storedUser = await findUserForUpdate(
		services.database,
		computeAuthSubject(services.keyring, email),
	);
	const member = await createMember(services, {
		email,
		profile: { onboardingCompleted: storedUser?.onboardingCompleted ?? true, ...profile },
	});
	if (isModerator) member.user.moderatorSpaceIds = await grantAllSpaces(services, member.user.id);
	await storeRecords(services, member.user.id, records);
	if (records.length > 0) services.realtime.emitToUser(member.user.id, 'sync', {});
	return member;
}
