import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import { spawnExpo } from '../spawnExpo.js';

describe('expo export', () => {
	it('refuses the production entry without EXPO_PUBLIC_API_URL', async (context) => {
		const outputDirectory = await mkdtemp(path.join(tmpdir(), 'fernshade-export-'));
		context.after(() => rm(outputDirectory, { recursive: true, force: true }));
		const child = spawnExpo(['export', '--platform', 'ios', '--output-dir', outputDirectory], {
			cwd: path.join(import.meta.dirname, '../../mobile'),
			env: { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: '' },
			stdio: ['ignore', 'ignore', 'pipe'],
		});
		const [errorOutput, [exitCode]] = await Promise.all([
			readText(child.stderr),
			once(child, 'exit'),
		]);
		assert.equal(exitCode, 1);
		assert.match(errorOutput, /EXPO_PUBLIC_API_URL must be the server's https:\/\/ address/);
	});
});
