// The Fernshade mark, one fern frond, as a single filled SVG path.

export const FERN_VIEW_BOX = '0 0 64 96';

const LEAFLET_PAIR_COUNT = 9;

const formatPoint = ([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`;
const movePoint = ([x, y], angle, length) => [
	x + Math.cos(angle) * length,
	y + Math.sin(angle) * length,
];

/** Returns the point of the stem at `fraction`, from 0 at the base to 1 at the tip. */
const getStemPoint = (fraction) => [
	26 + 24 * fraction ** 2,
	94 - 104 * fraction + 14 * fraction ** 2,
];
const getStemAngle = (fraction) => Math.atan2(28 * fraction - 104, 48 * fraction);

function createLeafletPath(index, side) {
	const fraction = 0.15 + index * 0.092;
	const length = 26 - index * 2.35;
	const angle = getStemAngle(fraction) + side * (1.2 - index * 0.035);
	const base = getStemPoint(fraction);
	const [firstControl, secondControl] = [-0.55, 0.55].map((spread) =>
		formatPoint(movePoint(base, angle + spread, length * 0.52)),
	);
	const tip = formatPoint(movePoint(base, angle, length));
	return `M${formatPoint(base)}Q${firstControl} ${tip}Q${secondControl} ${formatPoint(base)}Z`;
}

const STEM_PATH =
	'M24.7 94Q25 47 45 11.5Q45.4 6 51 2.5Q50.4 9 45.8 12Q27 47 27.3 94Q26 95.6 24.7 94Z';

export const FERN_PATH =
	STEM_PATH +
	Array.from(
		{ length: LEAFLET_PAIR_COUNT },
		(_, index) => createLeafletPath(index, -1) + createLeafletPath(index, 1),
	).join('');
