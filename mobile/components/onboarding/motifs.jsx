// The sky of each step's illustration, in a view box of 360 × 280.
import { Circle, G, Path } from 'react-native-svg';

const STARS = [
	[104, 52, 2],
	[134, 26, 1.5],
	[268, 44, 2.5],
	[296, 98, 1.5],
	[58, 78, 1.5],
	[254, 168, 2],
];
const CYCLE_MARK_COUNT = 16;
const PERIOD_MARK_COUNT = 4;

export function MoonMotif({ colors }) {
	return (
		<G fill={colors.pain}>
			<Circle cx={188} cy={106} r={68} opacity={0.07} />
			<Path d="M186 66A40 40 0 1 0 228 110A31 31 0 0 1 186 66Z" opacity={0.85} />
			{STARS.map(([x, y, radius]) => (
				<Circle key={x} cx={x} cy={y} r={radius} opacity={0.5} />
			))}
		</G>
	);
}

export function WeatherMotif({ colors }) {
	return (
		<G>
			<Circle cx={226} cy={62} r={28} fill={colors.pain} opacity={0.85} />
			<Path
				d="M142 112A22 22 0 0 1 141 68A33 33 0 0 1 205 62A25 25 0 1 1 210 112Z"
				fill={colors.border}
			/>
			<Path
				d="M116 146C140 136 160 138 180 150S222 178 252 178"
				fill="none"
				stroke={colors.primary}
				strokeWidth={3}
				strokeLinecap="round"
			/>
			<Circle cx={252} cy={178} r={7} fill={colors.pain} />
		</G>
	);
}

export function CycleMotif({ colors }) {
	return (
		<G fill={colors.cycle} transform="translate(186 108)">
			<Circle r={50} opacity={0.08} />
			<Path d="M0-28C8-15 20-5 20 8A20 20 0 0 1-20 8C-20-5-8-15 0-28Z" opacity={0.85} />
			{Array.from({ length: CYCLE_MARK_COUNT }, (_, index) => (
				<Circle
					key={index}
					cy={-70}
					r={index < PERIOD_MARK_COUNT ? 7 : 4}
					opacity={index < PERIOD_MARK_COUNT ? 0.85 : 0.25}
					transform={`rotate(${(index * 360) / CYCLE_MARK_COUNT})`}
				/>
			))}
		</G>
	);
}

export function CheckInMotif({ colors }) {
	return (
		<G>
			<Circle cx={186} cy={222} r={70} fill={colors.pain} opacity={0.07} />
			<Circle cx={186} cy={222} r={40} fill={colors.pain} opacity={0.85} />
			<Path
				d="M158 44H214A22 22 0 0 1 236 66V92A22 22 0 0 1 214 114H199L186 128L173 114H158A22 22 0 0 1 136 92V66A22 22 0 0 1 158 44Z"
				fill={colors.border}
			/>
			<Path
				d="M169 80L181 92L204 67"
				fill="none"
				stroke={colors.primary}
				strokeWidth={5}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
		</G>
	);
}
