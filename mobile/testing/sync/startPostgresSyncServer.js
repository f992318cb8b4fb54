import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createTestClient } from '@fernshade/server/testing/testClient';
import { createTaskQueue } from '@/lib/taskQueue';

/**
 * Starts the real server in a child process, behind the interface of `createMemorySyncServer`.
 *
 * @returns {Promise<{ request: Function, createAccount: Function, createBackup: Function,
 *   close: () => Promise<void> }>}
 */
export async function startPostgresSyncServer() {
	const child = fork(require.resolve('@fernshade/dev/sync/postgresServerProcess'));
	const exit = once(child, 'exit');
	const enqueue = createTaskQueue();

	async function receiveResult() {
		const [message] = await Promise.race([once(child, 'message'), exit.then(() => [])]);
		if (!message) throw new Error(`The server process exited with code ${child.exitCode}`);
		return message.result;
	}

	const callOperation = (name, argument) =>
		enqueue(() => {
			child.send({ name, argument });
			return receiveResult();
		});

	const url = await receiveResult();
	return {
		request: (method, path, { token, body }) =>
			createTestClient(url, { token }).request(method, path, body),
		createAccount: () => callOperation('createAccount'),
		async createBackup() {
			const backupName = await callOperation('createBackup');
			return () => callOperation('restoreBackup', backupName);
		},
		async close() {
			child.disconnect();
			await exit;
		},
	};
}
