import { View } from 'react-native';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';

export default function PreviewFigures({ figures }) {
	const { isStacked } = useTheme();
	return (
		<View className="-mt-1.5 gap-3">
			{figures.map(({ key, value, label, basisText, comparisonText }) => (
				<View
					key={key}
					accessible
					role="group"
					aria-label={`${value} ${label}, ${basisText}, ${comparisonText}`}
					className={isStacked ? 'flex-col' : 'flex-row gap-3'}
				>
					<Text variant="figure" className="min-w-[25%]">
						{value}
					</Text>
					<View className={isStacked ? 'w-full' : 'flex-1 pt-0.5'}>
						<Text variant="secondary" weight="medium">
							{label}
						</Text>
						<Text variant="caption" tone="muted">
							{basisText}
						</Text>
						<Text variant="caption" tone="muted">
							{comparisonText}
						</Text>
					</View>
				</View>
			))}
		</View>
	);
}
