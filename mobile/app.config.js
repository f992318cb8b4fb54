const path = require('node:path');
const { migraine } = require('./constants/colors.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.fernshade';

// Absolute, because the dev project reuses this configuration from its own directory.
const resolveAsset = (fileName) => path.join(__dirname, 'assets', fileName);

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
		blockedPermissions: ['android.permission.ACCESS_FINE_LOCATION'],
		adaptiveIcon: {
			foregroundImage: resolveAsset('adaptive-icon.png'),
			monochromeImage: resolveAsset('adaptive-icon.png'),
			backgroundColor: migraine.card,
		},
	},
	plugins: [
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
