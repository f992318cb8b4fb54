import { DEFAULT_PROFILE } from '@fernshade/core/profile';
import appConfig from '@/app.config';
import COLORS from '@/constants/colors.json';
import { getFontMetrics, resolveTextScale, resolveTheme, STARTUP_THEME } from '../theme';

const SYSTEM = { colorScheme: 'light', fontScale: 1, width: 390, isMotionReduced: false };
const TEXT_COLORS = ['foreground', 'mutedForeground', 'primary', 'pain', 'cycle', 'destructive'];
const SURFACES = ['background', 'card', 'muted'];

const getTheme = (profile, system) =>
	resolveTheme({ ...DEFAULT_PROFILE, ...profile }, { ...SYSTEM, ...system });

/** The relative luminance of WCAG 2.2. */
function getLuminance(hexColor) {
	const [red, green, blue] = hexColor
		.match(/\w\w/g)
		.map((channel) => parseInt(channel, 16) / 255)
		.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(palette, textColor, surface) {
	const ratio = (getLuminance(palette[textColor]) + 0.05) / (getLuminance(palette[surface]) + 0.05);
	return Math.max(ratio, 1 / ratio);
}

describe('the palettes', () => {
	it.each(Object.keys(COLORS))('give all text at least 4.5:1 on every surface in %s', (name) => {
		const pairs = [
			...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
			['actionForeground', 'action'],
			['primaryForeground', 'primary'],
		];
		expect(pairs.filter((pair) => getContrast(COLORS[name], ...pair) < 4.5)).toEqual([]);
	});

	it.each(TEXT_COLORS)("give %s 0.65 to 0.75 of dark's contrast in Migraine Mode", (textColor) => {
		const ratio =
			getContrast(COLORS.migraine, textColor, 'background') /
			getContrast(COLORS.dark, textColor, 'background');
		expect(ratio).toBeGreaterThanOrEqual(0.65);
		expect(ratio).toBeLessThanOrEqual(0.75);
	});

	it("use Migraine Mode's background for everything before the first render", () => {
		const getPluginOptions = (name) => appConfig.plugins.find((plugin) => plugin[0] === name)[1];
		expect(appConfig.backgroundColor).toBe(COLORS.migraine.background);
		expect(getPluginOptions('expo-splash-screen').backgroundColor).toBe(COLORS.migraine.background);
		expect(getPluginOptions('expo-navigation-bar').enforceContrast).toBe(false);
		expect(STARTUP_THEME.colors).toBe(COLORS.migraine);
	});
});

describe('resolveTheme', () => {
	it.each([
		[{}, 'light', 'dark'],
		[{ theme: 'light' }, 'dark', 'light'],
		[{ theme: 'system' }, 'light', 'light'],
		[{ theme: 'system' }, null, 'dark'],
		[{ theme: 'light', migraineMode: true }, 'light', 'migraine'],
	])('maps %j under the system scheme %s to the %s palette', (profile, colorScheme, expected) => {
		expect(getTheme(profile, { colorScheme }).colors).toBe(COLORS[expected]);
	});

	it('keeps native pickers and keyboards dark in Migraine Mode', () => {
		expect(getTheme({ theme: 'system', migraineMode: true })).toMatchObject({
			colorScheme: 'dark',
			followsSystemScheme: false,
		});
	});

	it('reduces motion for the setting, Migraine Mode or the system', () => {
		expect(getTheme().isMotionReduced).toBe(false);
		expect(getTheme({ reducedMotion: true }).isMotionReduced).toBe(true);
		expect(getTheme({ migraineMode: true }).isMotionReduced).toBe(true);
		expect(getTheme({}, { isMotionReduced: true }).isMotionReduced).toBe(true);
	});
});

describe('resolveTextScale', () => {
	it.each([
		[1, 0.8, 1],
		[1.5, 1.3, 1.5],
		[1.25, 1.5, 1.5],
		[1, 3.1, 2],
	])(
		'combines the setting %d and the system scale %d into %d',
		(memberScale, systemScale, expected) => {
			expect(resolveTextScale(memberScale, systemScale)).toBe(expected);
		},
	);
});

describe('getFontMetrics', () => {
	it('doubles body text at 200%', () => {
		expect([1, 1.5, 2].map((scale) => getFontMetrics('body', scale).fontSize)).toEqual([
			16, 24, 32,
		]);
	});
});
