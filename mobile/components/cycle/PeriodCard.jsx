import { countDaysBetween } from '@fernshade/core/time';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import CardRow from '@/components/ui/CardRow';
import IconBadge from '@/components/ui/IconBadge';
import { useTheme } from '@/context/ThemeContext';
import { getCycleLength } from './cycleDay';
import { useFormatPeriod } from './useFormatPeriod';
import { openPeriodEditor } from './usePeriodActions';

export default function PeriodCard({ period, nextPeriod }) {
	const { t } = useTranslation('cycle');
	const { isStacked } = useTheme();
	const formatPeriod = useFormatPeriod();
	const { startDate, endDate } = period;
	const cycleDayCount = getCycleLength(period, nextPeriod);
	const facts = [
		endDate
			? t('period.length', { count: countDaysBetween(startDate, endDate) + 1 })
			: t('period.noEnd'),
		cycleDayCount !== null && t('period.cycleLength', { dayCount: cycleDayCount }),
	];
	return (
		<CardRow
			leading={!isStacked && <IconBadge icon={Droplet} tone="cycle" />}
			title={formatPeriod(period)}
			titleWeight="semibold"
			description={facts.filter(Boolean).join(' · ')}
			onPress={() => openPeriodEditor(period)}
		/>
	);
}
