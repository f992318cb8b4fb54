import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { StyleSheet } from 'nativewind';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Classes for browsers alone, including those that Lucide puts on its icons. */
const WEB_CLASS_PATTERN = /^(web:|lucide)/;

/**
 * Compiles `global.css` for the preset's platform and makes `className` apply it in each test of
 * the calling file. NativeWind is otherwise inert under Jest.
 *
 * @returns {void}
 */
export function installNativeStylesheet() {
	const css = execFileSync(
		process.execPath,
		[require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
		{
			cwd: path.join(__dirname, '..'),
			env: { ...process.env, NATIVEWIND_OS: Platform.OS },
			encoding: 'utf8',
			stdio: 'pipe',
		},
	);
	setupAllComponents();
	beforeEach(() => registerCSS(css, { inlineRem: 16 }));
}

function hasNativeRule(className) {
	const ruleSet = StyleSheet.getGlobalStyle(className);
	return ruleSet !== undefined && ruleSet.warnings === undefined;
}

/**
 * Describes each class of a rendered element that has no effect on a phone.
 *
 * @param {{ type: import('react').ElementType, props: object }} element
 * @returns {string[]}
 */
export function listClassNameFaults({ type, props }) {
	const classNames = [props.className, props.contentContainerClassName]
		.filter(Boolean)
		.flatMap((classList) => classList.split(' '))
		.filter((className) => !WEB_CLASS_PATTERN.test(className));
	if (typeof type === 'string')
		return classNames.map((className) => `${className} was not applied to ${type}`);
	return classNames
		.filter((className) => !hasNativeRule(className))
		.map((className) => `${className} has no native rule`);
}
