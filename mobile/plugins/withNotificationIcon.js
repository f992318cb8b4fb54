const { cp } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

// 96 px is 24 dp at this density; Android scales it down for the others.
const DRAWABLE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/**
 * Adds the status-bar icon of notifications to the Android project.
 *
 * @param {object} config
 * @param {{ icon: string }} options - The absolute path of a white 96 × 96 PNG.
 * @returns {object}
 */
module.exports = function withNotificationIcon(config, { icon }) {
	return withDangerousMod(config, [
		'android',
		async (modConfig) => {
			await cp(icon, path.join(modConfig.modRequest.platformProjectRoot, DRAWABLE_PATH));
			return modConfig;
		},
	]);
};
