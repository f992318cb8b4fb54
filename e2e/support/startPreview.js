import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { runExpoExport } from '../../dev/spawnExpo.js';
import { createEmptyDatabase } from '../../server/testing/testDatabase.js';

const EXPORT_DIRECTORY = path.join(import.meta.dirname, '../../dev/dist');

/**
 * Serves a production-mode export of the dev entry, with the real API on a temporary database.
 * `REUSE_EXPORT=1` serves the previous export.
 *
 * @returns {Promise<{ appUrl: string, apiUrl: string, databaseUrl: string, close: Function }>}
 */
export async function startPreview() {
	if (!process.env.REUSE_EXPORT) await runExpoExport(['--platform', 'web']);
	const { databaseUrl, drop } = await createEmptyDatabase();
	const apiServer = await startDevServer({
		databaseUrl,
		host: '127.0.0.1',
		port: 0,
		shouldSeed: false,
	});
	const appServer = express()
		.use(express.static(EXPORT_DIRECTORY))
		.use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
		.listen(0, '127.0.0.1');
	await once(appServer, 'listening');

	async function close() {
		appServer.close();
		await apiServer.close();
		await drop();
	}

	return {
		appUrl: `http://127.0.0.1:${appServer.address().port}`,
		apiUrl: apiServer.url,
		databaseUrl,
		close,
	};
}
