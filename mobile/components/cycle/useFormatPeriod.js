import { getLastPeriodDate } from '@fernshade/core/schemas';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';

/** Returns `formatPeriod(period)`, which gives "3 May – 7 May", with the year unless it is this one. */
export function useFormatPeriod() {
	const { t } = useTranslation('cycle');
	const { formatDate, formatShortDate } = useFormatters();
	return (period) => {
		const lastDate = getLastPeriodDate(period);
		const end = formatShortDate(lastDate);
		if (lastDate === period.startDate) return end;
		return t('period.range', { start: formatDate(period.startDate, 'dayMonth'), end });
	};
}
