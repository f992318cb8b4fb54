import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import Droplet from 'lucide-react-native/icons/droplet';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import Sheet from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import { getCycleDay } from './cycleDay';
import { useFormatPeriod } from './useFormatPeriod';
import { openPeriodEditor, usePeriodActions } from './usePeriodActions';

/** Offers only what is valid for a day, so a tap never ends in an error. */
export default function CycleDaySheet({ date, periods, onClose }) {
	const { t } = useTranslation('cycle');
	const { formatDate } = useFormatters();
	const formatPeriod = useFormatPeriod();
	const { markStart, moveStart, markEnd } = usePeriodActions();
	const { coveringPeriod, endablePeriod, movablePeriod, canStart } = getCycleDay(periods, date);

	function renderAction(key, icon, runAction, period) {
		function handlePress() {
			onClose();
			runAction(period, date);
		}
		const dates = period && {
			start: formatDate(period.startDate, 'dayMonth'),
			range: formatPeriod(period),
		};
		return (
			<ListRow
				icon={icon}
				title={t(`day.${key}.title`)}
				description={t(`day.${key}.description`, dates)}
				trailingIcon={null}
				onPress={handlePress}
			/>
		);
	}

	return (
		<Sheet title={formatDate(date, 'long')} onClose={onClose}>
			<ListGroup>
				{endablePeriod && renderAction('end', Check, markEnd, endablePeriod)}
				{movablePeriod && renderAction('moveStart', ChevronsLeft, moveStart, movablePeriod)}
				{canStart && renderAction('start', Droplet, () => markStart(date))}
				{coveringPeriod && renderAction('edit', Pencil, openPeriodEditor, coveringPeriod)}
			</ListGroup>
			<ListGroup>
				{renderAction('history', CalendarDays, () => router.dismissTo(`/history?date=${date}`))}
			</ListGroup>
		</Sheet>
	);
}
