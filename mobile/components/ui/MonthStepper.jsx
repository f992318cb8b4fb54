import { MIN_YEAR } from '@fernshade/core/records';
import { addMonths } from '@fernshade/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import IconButton from './IconButton';
import Text from './Text';

const MIN_MONTH = `${MIN_YEAR}-01`;

/** Steps `month` by a month or a year, up to `maxMonth`. `title` defaults to the month's name. */
export default function MonthStepper({ month, maxMonth, title, onChange }) {
	const { t } = useTranslation();
	const { isStacked } = useTheme();
	const { formatDate } = useFormatters();

	function renderStep(monthCount, icon, labelKey) {
		const [, targetMonth] = [MIN_MONTH, addMonths(month, monthCount), maxMonth ?? '9999-12'].sort();
		return (
			<IconButton
				variant="plain"
				icon={icon}
				label={t(labelKey)}
				disabled={targetMonth === month}
				onPress={() => onChange(targetMonth)}
			/>
		);
	}

	const heading = (
		<Text variant="heading" aria-live="polite" className="text-center">
			{title ?? formatDate(month, 'monthYear')}
		</Text>
	);
	return (
		<View>
			{isStacked && <View className="px-2 pt-2">{heading}</View>}
			<View className="flex-row items-center">
				{renderStep(-12, ChevronsLeft, 'calendar.previousYear')}
				{renderStep(-1, ChevronLeft, 'calendar.previousMonth')}
				<View className="flex-1">{!isStacked && heading}</View>
				{renderStep(1, ChevronRight, 'calendar.nextMonth')}
				{renderStep(12, ChevronsRight, 'calendar.nextYear')}
			</View>
		</View>
	);
}
