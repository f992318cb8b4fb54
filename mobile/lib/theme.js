import { DEFAULT_PROFILE, MAX_TEXT_SCALE } from '@fernshade/core/profile';
import COLORS from '@/constants/colors.json';

/** Rows stack when the window is narrower than this, measured in unscaled text. */
const MIN_ROW_LAYOUT_WIDTH = 300;
const PHONE_WIDTH = 390;

/** The font size of each text variant at 100% and at 200%. Large text grows less, as on the platforms. */
const FONT_SIZES = {
	caption: [12, 24],
	secondary: [14, 28],
	label: [14, 28],
	body: [16, 32],
	heading: [16, 32],
	title: [20, 32],
	figure: [28, 44],
	display: [40, 52],
};

function getPaletteName({ migraineMode, theme }, systemScheme) {
	if (migraineMode) return 'migraine';
	if (theme !== 'system') return theme;
	return systemScheme === 'light' ? 'light' : 'dark';
}

/**
 * Returns the larger of the two text scales, up to the maximum. They are never multiplied.
 *
 * @param {number} memberScale
 * @param {number} systemScale
 * @returns {number}
 */
export function resolveTextScale(memberScale, systemScale) {
	return Math.min(Math.max(memberScale, systemScale), MAX_TEXT_SCALE);
}

/**
 * Combines the member's settings with the system's.
 *
 * @param {object} profile
 * @param {{ colorScheme?: string, fontScale: number, width: number, isMotionReduced: boolean }} system
 * @returns {{ colors: object, colorScheme: string, isMigraineMode: boolean, textScale: number,
 *   isStacked: boolean, isMotionReduced: boolean, isLeftHanded: boolean }}
 */
export function resolveTheme(profile, system) {
	const paletteName = getPaletteName(profile, system.colorScheme);
	const textScale = resolveTextScale(profile.textScale, system.fontScale);
	return {
		colors: COLORS[paletteName],
		colorScheme: paletteName === 'light' ? 'light' : 'dark',
		followsSystemScheme: !profile.migraineMode && profile.theme === 'system',
		isMigraineMode: profile.migraineMode,
		textScale,
		isStacked: Math.min(system.width, PHONE_WIDTH) / textScale < MIN_ROW_LAYOUT_WIDTH,
		isMotionReduced: profile.migraineMode || profile.reducedMotion || system.isMotionReduced,
		isLeftHanded: profile.handedness === 'left',
	};
}

/** Applies while the member's settings are unknown: the darkest palette is never too bright. */
export const STARTUP_THEME = resolveTheme(
	{ ...DEFAULT_PROFILE, migraineMode: true },
	{ fontScale: 1, width: PHONE_WIDTH, isMotionReduced: true },
);

/**
 * Returns the font size and line height of a text variant.
 *
 * @param {keyof typeof FONT_SIZES} variant
 * @param {number} textScale - From 1 to 2.
 * @returns {{ fontSize: number, lineHeight: number }}
 */
export function getFontMetrics(variant, textScale) {
	const [baseSize, largestSize] = FONT_SIZES[variant];
	const fontSize = baseSize + (largestSize - baseSize) * (textScale - 1);
	return { fontSize, lineHeight: Math.round(fontSize * 1.1 + 4.5) };
}

/**
 * Returns the color of a text or icon tone.
 *
 * @param {object} colors - The active palette.
 * @param {string} tone - `default`, `muted`, or a palette key such as `primary` or `pain`.
 * @returns {string}
 */
export function getToneColor(colors, tone) {
	return colors[{ default: 'foreground', muted: 'mutedForeground' }[tone] ?? tone];
}
