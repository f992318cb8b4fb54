import { createSpaceCommand } from '../community/commands.js';
import { rotateSecretCommand } from '../keyring/commands.js';
import { grantModeratorCommand, revokeModeratorCommand } from '../moderation/commands.js';
import { importPressureCommand } from '../pressure/commands.js';
import { rotateSyncEpochCommand } from '../sync/commands.js';

/**
 * The operator's commands. Each is `{ name, usage?, description, options?, allowPositionals?, run }`,
 * with `options` as in `util.parseArgs`; one without a default is required.
 * `run({ database, clock, logger, environment }, { values, positionals })` returns the text to
 * print, or throws an Error whose message is printed.
 */
export const ADMIN_COMMANDS = [
	rotateSyncEpochCommand,
	grantModeratorCommand,
	revokeModeratorCommand,
	createSpaceCommand,
	importPressureCommand,
	rotateSecretCommand,
];
