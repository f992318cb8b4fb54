import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const NATIVE_MODULES = [
	'@notifee/react-native',
	'@react-native-community/datetimepicker',
	'expo-background-task',
	'expo-crypto',
	'expo-document-picker',
	'expo-file-system',
	'expo-haptics',
	'expo-localization',
	'expo-location',
	'expo-network',
	'expo-print',
	'expo-secure-store',
	'expo-sharing',
	'expo-sqlite',
	'expo-system-ui',
	'expo-task-manager',
].map((name) => ({ name, message: 'Only adapters in mobile/device/ import native modules.' }));

const BARREL_MODULES = ['date-fns', 'lucide-react-native', 'react-native-calendars', 'zod'].map(
	(name) => ({ name, message: 'Import a subpath: the package root bundles the whole library.' }),
);

const WRAPPED_COMPONENTS = {
	name: 'react-native',
	importNames: ['Pressable'],
	message: 'Import components/ui/Pressable, which is silent in Migraine Mode.',
};

export default defineConfig([
	globalIgnores(['**/dist/', '**/.expo/', '**/migrations/', 'mobile/android/', 'mobile/ios/']),
	expoConfig,
	{
		settings: { 'import/resolver': { typescript: { project: './dev/jsconfig.json' } } },
		rules: {
			'no-empty': 'error',
			'no-shadow': 'error',
			'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
			'prefer-const': 'error',
			'import/order': [
				'error',
				{
					alphabetize: { order: 'asc', caseInsensitive: true },
					groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
					pathGroups: [
						{ pattern: '@fernshade/**', group: 'external' },
						{ pattern: '@/**', group: 'internal' },
					],
					pathGroupsExcludedImportTypes: ['builtin'],
				},
			],
			// These rules parse every imported package, which multiplies the lint time.
			'import/default': 'off',
			'import/namespace': 'off',
			'import/no-named-as-default': 'off',
			'import/no-named-as-default-member': 'off',
		},
	},
	{
		files: ['server/**', 'dev/**', 'e2e/**', 'bench/**', '**/*.config.js', 'mobile/plugins/**'],
		languageOptions: { globals: globals.node },
		// Only Metro inlines variables; Node reads them at run time.
		rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
	},
	{
		files: ['**/__tests__/**', 'mobile/testing/**'],
		languageOptions: { globals: { ...globals.node, ...globals.jest } },
	},
	{
		files: ['core/**', 'server/**', 'mobile/**'],
		ignores: ['**/__tests__/**', '**/testing/**'],
		rules: {
			'import/no-restricted-paths': [
				'error',
				{
					basePath: import.meta.dirname,
					zones: [
						{ target: './core', from: ['./server', './mobile', './dev'] },
						{ target: './server', from: ['./mobile', './dev'] },
						{ target: './mobile', from: ['./server', './dev'] },
					],
				},
			],
			'no-restricted-globals': ['error', '__DEV__'],
			'no-restricted-imports': ['error', ...NATIVE_MODULES, ...BARREL_MODULES, WRAPPED_COMPONENTS],
		},
	},
	{
		files: ['mobile/device/**'],
		rules: { 'no-restricted-imports': ['error', ...BARREL_MODULES] },
	},
]);
