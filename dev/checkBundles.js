// `npm run check:bundles`: both phone bundles compile and hold no source from dev/ or server/.
import assert from 'node:assert/strict';
import { exportPhoneBundles } from './exportPhoneBundles.js';

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|server|e2e|bench|(mobile|core)\/testing)\//;

const bundles = await exportPhoneBundles(['ios', 'android'], { hasSourceMaps: true });
for (const { platform, byteCount, sources } of bundles) {
	assert.ok(
		sources.includes('/mobile/index.js'),
		`The ${platform} source map lacks /mobile/index.js`,
	);
	assert.deepEqual(
		sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
		[],
	);
	console.log(
		`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of bytecode without debug information`,
	);
}
