import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { TEST_CONFIG } from './startTestServer.js';

const ENTRY_PATH = path.join(import.meta.dirname, '../main.js');

const DEFAULT_VARIABLES = {
	SERVER_SECRET: TEST_CONFIG.serverSecret,
	MAIL_FROM: 'Fernshade <hello@fernshade.test>',
	SUPPORT_EMAIL: TEST_CONFIG.supportEmail,
	TRUST_PROXY: '0',
	HOST: '127.0.0.1',
	PORT: '0',
	PRESSURE_FEED_URL: '',
};

/**
 * Runs the production entry in a child process, on a free loopback port. `exit` resolves with
 * `[exitCode, signal]`, and `waitForLog(message)` with the next log entry that has that message.
 *
 * @param {Record<string, string>} variables - At least `DATABASE_URL` and `SMTP_URL`.
 * @returns {Promise<{ url: string, child: object, exit: Promise, outputLines: string[], waitForLog: Function }>}
 * @throws {Error} With the exit code and the output, if the process ends before it listens.
 */
export async function startServerProcess(variables) {
	const child = spawn(process.execPath, [ENTRY_PATH], {
		env: { ...process.env, ...DEFAULT_VARIABLES, ...variables },
	});
	const exit = once(child, 'close');
	const outputLines = [];
	const [logReader] = [child.stdout, child.stderr].map((input) =>
		createInterface({ input }).on('line', (line) => outputLines.push(line)),
	);

	function waitForLog(message) {
		return new Promise((resolve, reject) => {
			logReader.on(
				'line',
				(line) => line.includes(`"msg":"${message}"`) && resolve(JSON.parse(line)),
			);
			exit.then(([exitCode]) =>
				reject(new Error(`Exit code ${exitCode}: ${outputLines.join('\n')}`)),
			);
		});
	}

	const { port } = await waitForLog('Server listening');
	return { url: `http://127.0.0.1:${port}`, child, exit, outputLines, waitForLog };
}
