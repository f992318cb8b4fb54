import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpoExport } from './spawnExpo.js';

const readJson = async (filePath) => JSON.parse(await readFile(filePath, 'utf8'));

/**
 * Compiles the production entry to Hermes bytecode in a temporary directory.
 *
 * @param {('ios' | 'android')[]} platforms
 * @param {{ hasSourceMaps: boolean }} options - Without them the bytecode holds debug information.
 * @returns {Promise<{ platform: string, byteCount: number, sources?: string[] }[]>} `sources` are the
 *   files in the source map, as paths from the repository's root.
 */
export async function exportPhoneBundles(platforms, { hasSourceMaps }) {
	const outputDirectory = await mkdtemp(path.join(tmpdir(), 'fernshade-export-'));
	try {
		await runExpoExport(
			[
				...platforms.flatMap((platform) => ['--platform', platform]),
				...(hasSourceMaps ? ['--source-maps'] : []),
				'--output-dir',
				outputDirectory,
			],
			{
				cwd: path.join(import.meta.dirname, '../mobile'),
				env: { EXPO_PUBLIC_API_URL: 'https://api.fernshade.example' },
			},
		);
		const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
		return await Promise.all(
			platforms.map(async (platform) => {
				const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
				const { sources } = hasSourceMaps ? await readJson(`${bundlePath}.map`) : {};
				return { platform, byteCount: (await stat(bundlePath)).size, sources };
			}),
		);
	} finally {
		await rm(outputDirectory, { recursive: true, force: true });
	}
}
