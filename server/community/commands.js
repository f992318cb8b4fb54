import { spaceSchema } from '@fernshade/core/schemas';
import { parseInput } from '../http/parseInput.js';
import { spaces } from './tables.js';

/** The value of `--space` that selects every space. */
export const ALL_SPACES = 'all';

export const createSpaceCommand = {
	name: 'create-space',
	usage: '--name NAME [--description TEXT]',
	description: 'Create a community space, read-only until it has a moderator',
	options: { name: { type: 'string' }, description: { type: 'string', default: '' } },
	async run({ database }, { values }) {
		const space = parseInput(spaceSchema, values);
		if (space.name.toLowerCase() === ALL_SPACES) {
			throw new Error(`name: "${ALL_SPACES}" is reserved for --space ${ALL_SPACES}`);
		}
		const { rowCount } = await database.insert(spaces).values(space).onConflictDoNothing();
		if (rowCount === 0) throw new Error(`name: a space named "${space.name}" already exists`);
		return `Created "${space.name}". It is read-only until you run grant-moderator for it.`;
	},
};
