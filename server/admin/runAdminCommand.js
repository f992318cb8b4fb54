import { parseArgs } from 'node:util';
import { readConfig } from '../config.js';
import { connectDatabase } from '../database/connection.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { createLogger } from '../logging/createLogger.js';
import { ADMIN_COMMANDS } from './commands.js';

function formatUsage(commands = ADMIN_COMMANDS) {
	const entries = commands.map(
		({ name, usage = '', description }) => `  ${`${name} ${usage}`.trim()}\n      ${description}`,
	);
	return ['Usage: npm run admin -- COMMAND', '', ...entries].join('\n');
}

function parseCommandArguments(command, args) {
	const { options = {}, allowPositionals = false } = command;
	const parsedArguments = parseArgs({ args, options, allowPositionals });
	const missingName = Object.keys(options).find((name) => !(name in parsedArguments.values));
	if (missingName)
		throw new Error(`--${missingName}: the option is required\n\n${formatUsage([command])}`);
	return parsedArguments;
}

/**
 * Runs one operator command against the database at `DATABASE_URL`, after migrating it.
 *
 * @param {string[]} commandLine - The command's name, then its arguments.
 * @param {{ environment: Record<string, string>, clock: { now: () => number } }} dependencies
 * @returns {Promise<string>} The text to print.
 */
export async function runAdminCommand([name, ...args], { environment, clock }) {
	if (name === 'help' || [name, ...args].includes('--help')) return formatUsage();
	const command = ADMIN_COMMANDS.find((candidate) => candidate.name === name);
	if (!command) {
		throw new Error(
			`${name ? `Unknown command "${name}"` : 'No command given'}\n\n${formatUsage()}`,
		);
	}

	const parsedArguments = parseCommandArguments(command, args);
	const { databaseUrl } = readConfig(environment, ['databaseUrl']);
	const logger = createLogger({ level: 'warn' });
	const database = connectDatabase(databaseUrl, { logger });
	try {
		await migrateDatabase(database);
		return await command.run({ database, clock, logger, environment }, parsedArguments);
	} finally {
		await database.$client.end();
	}
}
