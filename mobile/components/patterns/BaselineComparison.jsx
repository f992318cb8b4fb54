import { useTranslation } from 'react-i18next';
import RateRow from '@/components/charts/RateRow';
import Text from '@/components/ui/Text';
import { formatRate } from './formatRate';

/** The share of attacks that began on matching days, above the share of all days that match. `topic` prefixes its resource keys. */
export default function BaselineComparison({
	topic,
	alignment,
	matchingDayCount,
	tone,
	explanation,
}) {
	const { t } = useTranslation('patterns');
	const { attackCount, alignedAttackCount, dayCount } = alignment;
	return (
		<>
			{attackCount > 0 && (
				<RateRow
					label={t(`${topic}.attacks`)}
					tone={tone}
					{...formatRate(alignedAttackCount, attackCount)}
				/>
			)}
			<RateRow
				label={t(`${topic}.baseline`)}
				tone="mutedForeground"
				{...formatRate(matchingDayCount, dayCount)}
			/>
			<Text variant="secondary" tone="muted">
				{explanation} {t(attackCount > 0 ? 'comparisonHint' : `${topic}.noAttacks`)}
			</Text>
		</>
	);
}
