import { emailSchema } from '@fernshade/core/schemas';
import * as z from 'zod/mini';
import { findUserForUpdate } from '../account/queries.js';
import { computeAuthSubject } from '../auth/authSubject.js';
import { ALL_SPACES } from '../community/commands.js';
import { spaces } from '../community/tables.js';
import { readConfig } from '../config.js';
import { parseInput } from '../http/parseInput.js';
import { loadKeyring } from '../keyring/keyring.js';
import {
	formatSpaceNames,
	getUnmoderatedSpacesWarning,
	grantModerator,
	revokeModerator,
} from './moderatorQueries.js';

const ARGUMENT_DEFINITION = {
	usage: `--email EMAIL --space NAME|${ALL_SPACES}`,
	options: { email: { type: 'string' }, space: { type: 'string' } },
};
const argumentsSchema = z.object({ email: emailSchema, space: z.string().check(z.trim()) });

async function findUserId({ database, environment }, email) {
	const { serverSecret } = readConfig(environment, ['serverSecret']);
	const authSubject = computeAuthSubject(await loadKeyring(database, serverSecret), email);
	const user = await findUserForUpdate(database, authSubject);
	if (!user) throw new Error(`email: no account for ${email}; the member must sign in first`);
	return user.id;
}

async function findSpaces(database, spaceName) {
	const allSpaces = await database.select().from(spaces).orderBy(spaces.sequence);
	const matchingSpaces = allSpaces.filter(({ name }) =>
		[ALL_SPACES, name.toLowerCase()].includes(spaceName.toLowerCase()),
	);
	if (matchingSpaces.length === 0) {
		const expectedNames = `${formatSpaceNames(allSpaces)} or ${ALL_SPACES}`;
		throw new Error(`space: no space is named "${spaceName}"; expected ${expectedNames}`);
	}
	return matchingSpaces;
}

async function resolveArguments(context, values) {
	const { email, space } = parseInput(argumentsSchema, values);
	const selectedSpaces = await findSpaces(context.database, space);
	return {
		userId: await findUserId(context, email),
		spaceIds: selectedSpaces.map(({ id }) => id),
		spaceNames: formatSpaceNames(selectedSpaces),
	};
}

export const grantModeratorCommand = {
	...ARGUMENT_DEFINITION,
	name: 'grant-moderator',
	description: 'Make a member a moderator of one space, or of all current spaces',
	async run(context, { values }) {
		const { spaceNames, ...grant } = await resolveArguments(context, values);
		await grantModerator(context.database, grant);
		return `${values.email} now moderates ${spaceNames}.`;
	},
};

export const revokeModeratorCommand = {
	...ARGUMENT_DEFINITION,
	name: 'revoke-moderator',
	description: 'Remove a member from the moderators of one space, or of all spaces',
	async run(context, { values }) {
		const { spaceNames, ...grant } = await resolveArguments(context, values);
		await revokeModerator(context.database, grant);
		const warning = await getUnmoderatedSpacesWarning(context.database);
		return `${values.email} no longer moderates ${spaceNames}.${warning ? `\n${warning}` : ''}`;
	},
};
