import { getStartMonth } from '@fernshade/core/summary';
import { getMonth } from '@fernshade/core/time';
import { useTranslation } from 'react-i18next';
import MonthStepper from '@/components/ui/MonthStepper';
import { useFormatters } from '@/hooks/useFormatters';

/** Chooses the summary's three months by the last of them. */
export default function SummaryRangeStepper({ endMonth, now, onChange }) {
	const { t } = useTranslation('summary');
	const { formatDate } = useFormatters();
	const [start, end] = [getStartMonth(endMonth), endMonth].map((month) => ({
		month: formatDate(month, 'monthShort'),
		year: month.slice(0, 4),
	}));
	const title = t(start.year === end.year ? 'range.withinYear' : 'range.acrossYears', {
		start,
		end,
	});
	return (
		<MonthStepper month={endMonth} maxMonth={getMonth(now)} title={title} onChange={onChange} />
	);
}
