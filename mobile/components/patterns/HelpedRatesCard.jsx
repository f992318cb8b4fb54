import { MIN_RATED_DOSE_COUNT } from '@fernshade/core/statistics';
import { useTranslation } from 'react-i18next';
import { formatRate } from './formatRate';
import RateListCard from './RateListCard';

export default function HelpedRatesCard({ medications }) {
	const { t } = useTranslation('patterns');
	// A preventive is not taken to stop an attack, so it is listed only once it has a rating.
	const rows = medications
		.filter(({ isAcute, ratedCount }) => isAcute || ratedCount > 0)
		.map(({ key, name, helpedRate, yesCount, ratedCount }) => ({
			key,
			label: name,
			...(helpedRate === null
				? { value: t('medications.rateMore', { count: MIN_RATED_DOSE_COUNT - ratedCount }) }
				: formatRate(yesCount, ratedCount)),
		}));
	return (
		<RateListCard
			title={t('medications.title')}
			rows={rows}
			basisText={t('medications.basis')}
			emptyText={t('medications.empty', { minimum: MIN_RATED_DOSE_COUNT })}
		/>
	);
}
