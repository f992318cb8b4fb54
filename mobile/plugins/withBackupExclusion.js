const path = require('node:path');
const {
	AndroidConfig,
	CodeGenerator,
	withAndroidManifest,
	withAppDelegate,
	withDangerousMod,
	withPlugins,
	XML,
} = require('expo/config-plugins');

// The attribute of a directory also covers the files that are created in it later.
const SWIFT_STATEMENTS = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude Documents/SQLite from backups: %@", error.localizedDescription)
    }`;

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function withExcludedDatabaseDirectory(config) {
	return withAppDelegate(config, (modConfig) => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			src: modConfig.modResults.contents,
			newSrc: SWIFT_STATEMENTS,
			tag: 'backup-exclusion',
			anchor: /let delegate = ReactNativeDelegate\(\)/,
			offset: 0,
			comment: '//',
		}).contents;
		return modConfig;
	});
}

async function writeExtractionRules(modConfig) {
	const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
	await XML.writeXMLAsync({
		path: path.join(
			modConfig.modRequest.platformProjectRoot,
			`app/src/main/res/xml/${RULES_RESOURCE_NAME}.xml`,
		),
		xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
	});
	return modConfig;
}

function withExtractionRules(config) {
	const configWithRules = withDangerousMod(config, ['android', writeExtractionRules]);
	return withAndroidManifest(configWithRules, (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
		return modConfig;
	});
}

/**
 * Keeps the databases on the device. On iOS, expo-sqlite writes to `Documents/SQLite`, which is
 * backed up by default. From Android 12, `allowBackup: false` does not stop a device transfer.
 *
 * @param {object} config
 * @returns {object}
 */
module.exports = function withBackupExclusion(config) {
	return withPlugins(config, [withExcludedDatabaseDirectory, withExtractionRules]);
};
