import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// Expo then needs no network, sends no telemetry and opens no window.
const OFFLINE_ENVIRONMENT = {
	BROWSER: 'none',
	EXPO_NO_TELEMETRY: '1',
	EXPO_OFFLINE: '1',
	EXPO_UNSTABLE_HEADLESS: '1',
};

/**
 * Runs the Expo CLI, by default in the dev project.
 *
 * @param {string[]} cliArguments
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {import('node:child_process').ChildProcess}
 */
export function spawnExpo(cliArguments, { env, ...options } = {}) {
	return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
		cwd: import.meta.dirname,
		env: { ...OFFLINE_ENVIRONMENT, ...process.env, ...env },
		stdio: 'inherit',
		...options,
	});
}

/**
 * Runs `expo export`, printing only its errors.
 *
 * @param {string[]} exportArguments
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<void>}
 */
export async function runExpoExport(exportArguments, options) {
	const child = spawnExpo(['export', ...exportArguments], {
		stdio: ['ignore', 'ignore', 'inherit'],
		...options,
	});
	const [exitCode] = await once(child, 'exit');
	if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}
