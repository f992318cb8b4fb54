import { EARLY_SIGN_WINDOW_MS } from '@fernshade/core/statistics';
import { formatPercent, formatRoundedDuration } from '@fernshade/core/summary';
import { HOUR_MS, MINUTE_MS } from '@fernshade/core/time';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import RateListCard from './RateListCard';

const compareLeadTimes = (first, second) => (second.leadTimeMs ?? -1) - (first.leadTimeMs ?? -1);

/** Lead times are estimates, so they have no decimals. */
function formatLeadTime(leadTimeMs) {
	const unitMs = leadTimeMs < HOUR_MS ? MINUTE_MS : HOUR_MS;
	return formatRoundedDuration(Math.max(1, Math.round(leadTimeMs / unitMs)) * unitMs);
}

/** The most logged early signs, longest lead time first, with how often an attack followed each. */
export default function EarliestSignsCard({ earlySigns }) {
	const { t } = useTranslation('patterns');
	const { formatChip } = useFormatters();
	const hours = EARLY_SIGN_WINDOW_MS / HOUR_MS;

	const rows = earlySigns.map(
		({ key, chip, attackRate, medianLeadTimeMs: leadTimeMs, ...sign }) => ({
			key,
			leadTimeMs,
			label: formatChip(chip),
			value:
				leadTimeMs === null
					? null
					: t('earlySigns.leadTime', { duration: formatLeadTime(leadTimeMs) }),
			fraction: attackRate,
			detail:
				attackRate === null
					? t('earlySigns.pending', { hours })
					: t('earlySigns.followed', {
							matchCount: sign.becameAttackCount,
							count: sign.resolvedCount,
							percent: formatPercent(attackRate),
						}),
		}),
	);
	return (
		<RateListCard
			title={t('earlySigns.title')}
			rows={rows}
			compareRows={compareLeadTimes}
			basisText={t('earlySigns.basis', { hours })}
			emptyText={t('earlySigns.empty')}
		/>
	);
}
