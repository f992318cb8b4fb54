import { defineConfig } from '@playwright/test';
import { DEVICE_OPTIONS, LAUNCH_OPTIONS } from './support/browser.js';

export default defineConfig({
	testDir: '.',
	outputDir: '../test-results',
	globalSetup: './support/globalSetup.js',
	forbidOnly: true,
	fullyParallel: true,
	workers: 2,
	reporter: 'list',
	timeout: 120_000,
	expect: { timeout: 20_000 },
	use: {
		...DEVICE_OPTIONS,
		launchOptions: LAUNCH_OPTIONS,
		actionTimeout: 20_000,
		screenshot: 'only-on-failure',
	},
});
