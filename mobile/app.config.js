const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { migraine } = require('./constants/colors.json');
const { version } = require('./package.json');
const privacyManifests = require('./privacyManifest.config');

const APPLICATION_ID = 'app.fernshade';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

// Absolute, because the dev project reuses this configuration from its own directory.
const resolveAsset = (fileName) => path.join(__dirname, 'assets', fileName);

// Notifee ships its Android core as a Maven repository inside its package.
const NOTIFEE_MAVEN_URL = new URL(
	'android/libs',
	pathToFileURL(require.resolve('@notifee/react-native/package.json')),
).href;

module.exports = {
	name: 'Fernshade',
	slug: 'fernshade',
	scheme: 'fernshade',
	version,
	platforms: ['ios', 'android'],
	orientation: 'portrait',
	userInterfaceStyle: 'automatic',
	// The darkest palette, so that no frame before the first render is brighter than the app.
	backgroundColor: migraine.background,
	icon: resolveAsset('icon.png'),
	ios: {
		bundleIdentifier: APPLICATION_ID,
		buildNumber: String(BUILD_NUMBER),
		// The app encrypts only through the system's HTTPS and keychain.
		config: { usesNonExemptEncryption: false },
		infoPlist: { NSLocationDefaultAccuracyReduced: true },
		privacyManifests,
	},
	android: {
		package: APPLICATION_ID,
		versionCode: BUILD_NUMBER,
		allowBackup: false,
		permissions: ['android.permission.POST_NOTIFICATIONS'],
		blockedPermissions: [
			// Declared by Expo's template and modules for features that the app does not use.
			'android.permission.ACCESS_FINE_LOCATION',
			'android.permission.ACCESS_WIFI_STATE',
			'android.permission.READ_EXTERNAL_STORAGE',
			'android.permission.SYSTEM_ALERT_WINDOW',
			'android.permission.WRITE_EXTERNAL_STORAGE',
			// Declared likewise by Notifee.
			'android.permission.ACCESS_NOTIFICATION_POLICY',
			'android.permission.FOREGROUND_SERVICE',
			'android.permission.SCHEDULE_EXACT_ALARM',
		],
		adaptiveIcon: {
			foregroundImage: resolveAsset('adaptive-icon.png'),
			monochromeImage: resolveAsset('adaptive-icon.png'),
			backgroundColor: migraine.card,
		},
	},
	plugins: [
		require.resolve('./plugins/withBackupExclusion'),
		[
			require.resolve('./plugins/withNotificationIcon'),
			{ icon: resolveAsset('notification-icon.png') },
		],
		'expo-background-task',
		[
			'expo-build-properties',
			{
				android: { extraMavenRepos: [NOTIFEE_MAVEN_URL] },
				// An app built with the iOS 27 SDK does not launch without the scene life cycle.
				ios: { enableSceneSupport: true },
			},
		],
		// The texts are English, and a mirrored slider would report the opposite of its labels.
		['expo-localization', { supportsRTL: false }],
		[
			'expo-location',
			{
				locationWhenInUsePermission:
					'Fernshade uses your rough area only to show the local air pressure.',
				locationAlwaysAndWhenInUsePermission: false,
				locationAlwaysPermission: false,
				// Never shown. App Store Connect rejects a binary that links Core Motion without it.
				motionUsagePermission: 'Fernshade does not read your motion or fitness activity.',
			},
		],
		// Android's contrast scrim is white on a phone with a light system theme, whatever the palette.
		['expo-navigation-bar', { enforceContrast: false, style: 'light' }],
		['expo-router', { sitemap: false }],
		['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
		[
			'expo-splash-screen',
			{
				image: resolveAsset('splash-icon.png'),
				imageWidth: 160,
				backgroundColor: migraine.background,
			},
		],
		['expo-status-bar', { style: 'light' }],
	],
};
