const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const PRODUCTION_ENTRY_PATH = path.join(__dirname, 'index.js');
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

/** Requires HTTPS, since both platforms block cleartext requests from a release build. */
function validateApiUrl() {
	if (/^https:\/\/\S+$/.test(apiUrl) && URL.canParse(apiUrl)) return;
	throw new Error(`EXPO_PUBLIC_API_URL must be the server's https:// address, but is "${apiUrl}"`);
}

// Expo runs in the project's directory, which is this one or the dev project's.
const config = getDefaultConfig(process.cwd());

// The address is inlined into a cached module, which would otherwise keep an earlier build's.
config.cacheVersion += apiUrl;
// With `main`, @hookform/resolvers bundles a second, CommonJS copy of react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];
config.resolver.sourceExts.push('sql');
config.transformer.getTransformOptions = async (entryPaths) => {
	if (entryPaths.includes(PRODUCTION_ENTRY_PATH)) validateApiUrl();
	// Modules are evaluated at first use, so start-up pays only for the first screen.
	return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

module.exports = withNativeWind(config, {
	input: path.join(__dirname, 'global.css'),
	configPath: path.join(__dirname, 'tailwind.config.js'),
	inlineRem: 16,
	disableTypeScriptGeneration: true,
});
