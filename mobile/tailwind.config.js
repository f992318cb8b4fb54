const path = require('node:path');
const { dark } = require('./constants/colors.json');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

module.exports = {
	content: ['app', 'components'].map((directory) =>
		path.join(__dirname, directory, '**/*.{js,jsx}'),
	),
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	// Font sizes come from the variants of `Text`, which apply the member's text scale.
	corePlugins: { fontSize: false },
	theme: {
		extend: {
			colors: Object.fromEntries(
				Object.keys(dark).map((name) => [toKebabCase(name), `var(--${name})`]),
			),
		},
	},
};
