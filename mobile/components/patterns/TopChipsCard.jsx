import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import { formatRate } from './formatRate';
import RateListCard from './RateListCard';

/** The most frequent `chips` of one attack `field`, each as a share of the attacks. */
export default function TopChipsCard({ field, chips, statistics }) {
	const { t } = useTranslation('patterns');
	const { formatChip } = useFormatters();
	const totalCount = statistics.distinctChipCounts[field];
	return (
		<RateListCard
			title={t(`chips.${field}.title`)}
			tone="pain"
			rows={chips.map(({ key, chip, attackCount }) => ({
				key,
				label: formatChip(chip),
				...formatRate(attackCount, statistics.attackCount),
			}))}
			basisText={t(totalCount > chips.length ? 'chips.topBasis' : 'chips.basis', {
				shownCount: chips.length,
				totalCount,
			})}
			emptyText={t(`chips.${field}.empty`)}
		/>
	);
}
