/**
 * Returns the colors of each calendar shade in a palette. Tints stay faint enough for the palette's
 * text to keep a contrast of 4.5:1, so borders tell the shades apart too.
 *
 * @param {object} colors - The active palette, in `#RRGGBB`.
 * @returns {Record<string, { backgroundColor: string, borderColor: string, tone: string }>}
 */
export function getShadeStyles({ pain, card, background, border, foreground }) {
	return {
		mild: { backgroundColor: `${pain}24`, borderColor: `${pain}4D`, tone: 'default' },
		moderate: { backgroundColor: `${pain}52`, borderColor: pain, tone: 'default' },
		severe: { backgroundColor: pain, borderColor: pain, tone: 'background' },
		unrated: { backgroundColor: card, borderColor: foreground, tone: 'default' },
		attack_free: { backgroundColor: background, borderColor: background, tone: 'default' },
		no_entry: { backgroundColor: card, borderColor: border, tone: 'muted' },
		future: { backgroundColor: card, borderColor: card, tone: 'muted' },
	};
}
