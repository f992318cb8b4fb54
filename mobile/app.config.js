const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { migraine } = require('./constants/colors.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.fernshade';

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
	ios: { bundleIdentifier: APPLICATION_ID, infoPlist: { NSLocationDefaultAccuracyReduced: true } },
	android: {
		package: APPLICATION_ID,
		allowBackup: false,
		blockedPermissions: [
			'android.permission.ACCESS_FINE_LOCATION',
			// Declared by Notifee for features that the app does not use.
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
		[
			require.resolve('./plugins/withNotificationIcon'),
			{ icon: resolveAsset('notification-icon.png') },
		],
		'expo-background-task',
		['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_MAVEN_URL] } }],
		[
			'expo-location',
			{
				locationWhenInUsePermission:
					'Fernshade uses your rough area only to show the local air pressure.',
				locationAlwaysAndWhenInUsePermission: false,
				locationAlwaysPermission: false,
				motionUsagePermission: false,
			},
		],
		// Android's contrast scrim is white on a phone with a light system theme, whatever the palette.
		['expo-navigation-bar', { enforceContrast: false, style: 'light' }],
		['expo-router', { sitemap: false }],
		['expo-secure-store', { faceIDPermission: false }],
		[
			'expo-splash-screen',
			{
				image: resolveAsset('splash-icon.png'),
				imageWidth: 160,
				backgroundColor: migraine.background,
			},
		],
	],
};
