import assert from 'node:assert/strict';
import { once } from 'node:events';
import { copyFile, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { spawnExpo } from '../spawnExpo.js';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Fernshade/Info.plist';

const resolveSource = (relativePath) => path.join(import.meta.dirname, '../..', relativePath);
const listMatches = (text, pattern) =>
	Array.from(text.matchAll(pattern), (match) => match[1]).sort();

describe('expo prebuild', () => {
	let projectDirectory;
	const resolveOutput = (relativePath) => path.join(projectDirectory, relativePath);
	const readOutput = (relativePath) => readFile(resolveOutput(relativePath), 'utf8');

	before(async () => {
		projectDirectory = await mkdtemp(path.join(tmpdir(), 'fernshade-prebuild-'));
		await copyFile(resolveSource('mobile/package.json'), resolveOutput('package.json'));
		await symlink(resolveSource('node_modules'), resolveOutput('node_modules'), 'junction');
		await writeFile(
			resolveOutput('app.config.js'),
			`module.exports = require(${JSON.stringify(resolveSource('mobile/app.config.js'))});`,
		);
		const child = spawnExpo(['prebuild', '--no-install'], {
			cwd: projectDirectory,
			stdio: ['ignore', 'ignore', 'inherit'],
		});
		const [exitCode] = await once(child, 'exit');
		assert.equal(exitCode, 0);
	});
	after(() => rm(projectDirectory, { recursive: true }));

	it('asks on Android only for coarse location and notifications', async () => {
		const manifest = await readOutput(MANIFEST_PATH);
		assert.deepEqual(listMatches(manifest, /permission\.(\w+)"(?![^>]*tools:node="remove")/g), [
			'ACCESS_COARSE_LOCATION',
			'INTERNET',
			'POST_NOTIFICATIONS',
			'VIBRATE',
		]);
	});

	it('removes the unused permissions that libraries declare', async () => {
		const manifest = await readOutput(MANIFEST_PATH);
		assert.deepEqual(listMatches(manifest, /permission\.(\w+)"[^>]*tools:node="remove"/g), [
			'ACCESS_FINE_LOCATION',
			'ACCESS_NOTIFICATION_POLICY',
			'ACCESS_WIFI_STATE',
			'FOREGROUND_SERVICE',
			'READ_EXTERNAL_STORAGE',
			'SCHEDULE_EXACT_ALARM',
			'SYSTEM_ALERT_WINDOW',
			'WRITE_EXTERNAL_STORAGE',
		]);
	});

	it('asks on iOS only for a reduced-accuracy location while in use', async () => {
		const infoPlist = await readOutput(INFO_PLIST_PATH);
		assert.deepEqual(listMatches(infoPlist, /NS(\w+)UsageDescription/g), [
			'LocationWhenInUse',
			'Motion',
		]);
		assert.match(infoPlist, /NSMotionUsageDescription<\/key>\s*<string>Fernshade does not read/);
		assert.match(infoPlist, /NSLocationDefaultAccuracyReduced<\/key>\s*<true\/>/);
	});

	it('excludes all data from Android backups and device transfers', async () => {
		const manifest = await readOutput(MANIFEST_PATH);
		assert.match(manifest, /android:allowBackup="false"/);
		const [resourcePath] = listMatches(manifest, /android:dataExtractionRules="@(.+?)"/g);
		const rules = await readOutput(`android/app/src/main/res/${resourcePath}.xml`);
		for (const tagName of ['cloud-backup', 'device-transfer']) {
			const [, section] = rules.split(tagName);
			assert.deepEqual(listMatches(section, /<exclude domain="(\w+)" path="\."/g), [
				'database',
				'external',
				'file',
				'root',
				'sharedpref',
			]);
		}
	});

	it('excludes the database directory from iOS backups at launch', async () => {
		assert.match(
			await readOutput('ios/Fernshade/AppDelegate.swift'),
			/didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*let factory/s,
		);
	});

	it('uses the scene life cycle on iOS and a left-to-right layout on Android', async () => {
		assert.match(await readOutput(INFO_PLIST_PATH), /UIApplicationSceneManifest/);
		assert.match(
			await readOutput('android/app/src/main/res/values/strings.xml'),
			/ExpoLocalization_supportsRTL[^>]*>false</,
		);
	});

	it('declares health data and no tracking in the privacy manifest', async () => {
		const privacyManifest = await readOutput('ios/Fernshade/PrivacyInfo.xcprivacy');
		assert.match(privacyManifest, /NSPrivacyCollectedDataTypeHealth/);
		assert.match(privacyManifest, /NSPrivacyTracking<\/key>\s*<false\/>/);
	});
});
