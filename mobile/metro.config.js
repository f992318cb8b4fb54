const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Expo runs in the project's directory, which is this one or the dev project's.
const config = getDefaultConfig(process.cwd());

config.resolver.sourceExts.push('sql');
// Modules are evaluated at first use, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
	input: path.join(__dirname, 'global.css'),
	configPath: path.join(__dirname, 'tailwind.config.js'),
	inlineRem: 16,
	disableTypeScriptGeneration: true,
});
