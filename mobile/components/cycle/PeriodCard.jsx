import { CYCLE_COVERAGE_DAYS_AFTER } from '@fernshade/core/statistics';
import { countDaysBetween } from '@fernshade/core/time';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import IconBadge from '@/components/ui/IconBadge';
import ListRow from '@/components/ui/ListRow';
import { useTheme } from '@/context/ThemeContext';
import { useFormatPeriod } from './useFormatPeriod';
import { openPeriodEditor } from './usePeriodActions';

export default function PeriodCard({ period, nextPeriod }) {
	const { t } = useTranslation('cycle');
	const { isStacked } = useTheme();
	const formatPeriod = useFormatPeriod();
	const { startDate, endDate } = period;
	const cycleDayCount = nextPeriod && countDaysBetween(startDate, nextPeriod.startDate);
	const facts = [
		endDate
			? t('period.length', { count: countDaysBetween(startDate, endDate) + 1 })
			: t('period.noEnd'),
		// A longer interval is more likely a gap in logging than one cycle.
		cycleDayCount <= CYCLE_COVERAGE_DAYS_AFTER &&
			t('period.cycleLength', { dayCount: cycleDayCount }),
	];
	return (
		<ListRow
			leading={!isStacked && <IconBadge icon={Droplet} tone="cycle" />}
			title={formatPeriod(period)}
			titleWeight="semibold"
			description={facts.filter(Boolean).join(' · ')}
			onPress={() => openPeriodEditor(period)}
			className="rounded-xl border border-border bg-card px-3 py-3"
		/>
	);
}
