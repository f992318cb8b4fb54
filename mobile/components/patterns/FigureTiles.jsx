import { formatDecimal, formatRoundedDuration, NO_VALUE } from '@fernshade/core/summary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';

const FIGURE_FORMATTERS = {
	averagePain: formatDecimal,
	attackCount: String,
	medianDurationMs: formatRoundedDuration,
};

export default function FigureTiles({ statistics }) {
	const { t } = useTranslation('patterns');
	return (
		<View className="flex-row flex-wrap gap-2.5">
			{Object.entries(FIGURE_FORMATTERS).map(([key, formatValue]) => {
				const label = t(`figures.${key}`);
				const value = statistics[key] === null ? NO_VALUE : formatValue(statistics[key]);
				return (
					<Card
						key={key}
						accessible
						role="group"
						aria-label={`${label} ${value}`}
						className="min-w-[30%] max-w-full grow"
						contentClassName="gap-0 px-3 py-2.5"
					>
						<Text variant="caption" tone="muted">
							{label}
						</Text>
						<Text variant="figure">{value}</Text>
					</Card>
				);
			})}
		</View>
	);
}
