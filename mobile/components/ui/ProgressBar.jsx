import { View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';

/** Shows a `fraction` from 0 to 1. Without a `label` it is decoration beside a written figure. */
export default function ProgressBar({ fraction, label, tone = 'primary' }) {
	const { colors } = useTheme();
	const percent = Math.round(fraction * 100);
	const accessibilityProps = label
		? {
				accessible: true,
				role: 'progressbar',
				'aria-label': label,
				'aria-valuemin': 0,
				'aria-valuemax': 100,
				'aria-valuenow': percent,
			}
		: { 'aria-hidden': true };
	return (
		<View className="h-2 overflow-hidden rounded-full bg-muted" {...accessibilityProps}>
			<View
				className="h-2 rounded-full"
				style={{ width: `${percent}%`, backgroundColor: colors[tone] }}
			/>
		</View>
	);
}
