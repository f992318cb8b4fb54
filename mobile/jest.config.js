// Packages that publish ES modules, Flow or JSX.
const UNTRANSPILED_PACKAGES = [
	'@?react-native',
	'@?expo',
	'@notifee',
	'@rn-primitives',
	'@shopify/flash-list',
	'lucide-react-native',
	'nativewind',
	'standard-navigation',
	'uuid',
];

function createProject(platform) {
	const { transform } = require(`jest-expo/${platform}/jest-preset`);
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		setupFilesAfterEnv: ['<rootDir>/testing/mockNativeModules.js'],
		testMatch: ['<rootDir>/**/__tests__/*.test.{js,jsx}'],
		moduleNameMapper: {
			'\\.css$': '<rootDir>/testing/emptyStylesheet.js',
			'^@/(.*)$': '<rootDir>/$1',
		},
		transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
		transformIgnorePatterns: [
			`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
			'/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
		],
	};
}

/** Runs the platform-independent suites in `__tests__/integration/` once, without native mocks. */
function createIntegrationProject() {
	const { moduleNameMapper, transformIgnorePatterns } = createProject('ios');
	return {
		displayName: 'integration',
		testMatch: ['<rootDir>/**/__tests__/integration/*.test.js'],
		moduleNameMapper,
		transformIgnorePatterns,
		// Drizzle reads these globals for every SQL fragment, and global lookups are slow in Jest's VM.
		sandboxInjectedGlobals: ['Array', 'Object'],
	};
}

module.exports = {
	projects: [...['ios', 'android'].map(createProject), createIntegrationProject()],
	// The first render transpiles React Native when the cache is cold.
	testTimeout: 180_000,
	watchman: false,
};
