import { spawn } from 'node:child_process';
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
