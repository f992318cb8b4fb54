import { View } from 'react-native';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';

export default function PreviewFigures({ figures }) {
	const { isStacked } = useTheme();
	return (
		<View className="-mt-1.5 flex-row flex-wrap justify-between gap-y-3.5">
			{figures.map(({ key, value, label, basisText, comparisonText }) => (
				<View
					key={key}
					accessible
					role="group"
					aria-label={`${value} ${label}, ${basisText}, ${comparisonText}`}
					className={isStacked ? 'w-full' : 'w-[49%]'}
				>
					<Text variant="figure">{value}</Text>
					<Text variant="secondary">{label}</Text>
					<Text variant="caption" tone="muted">
						{basisText}
					</Text>
					<Text variant="caption" tone="muted">
						{comparisonText}
					</Text>
				</View>
			))}
		</View>
	);
}
