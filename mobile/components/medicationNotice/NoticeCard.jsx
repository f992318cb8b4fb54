import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';

/** The wording of an active notice, from the three `months` of `getMedicationNotice`. */
export default function NoticeCard({ months, footer }) {
	const { t } = useTranslation('medications');
	const { isStacked } = useTheme();
	const { formatDate } = useFormatters();
	const [first, second, third] = months.map(
		({ month, acuteMedicationDayCount, isCurrent }, index) => {
			const laterMonthKey = isCurrent ? 'notice.currentMonth' : 'notice.month';
			return t(index === 0 ? 'notice.firstMonth' : laterMonthKey, {
				dayCount: acuteMedicationDayCount,
				month: formatDate(month, 'month'),
			});
		},
	);

	return (
		<Card contentClassName="gap-1" footer={footer}>
			<View className="flex-row items-center gap-2.5">
				{!isStacked && <Icon as={Pill} tone="primary" />}
				<Text role="heading" aria-level={2} variant="heading" className="flex-1">
					{t('notice.title')}
				</Text>
			</View>
			<Text variant="secondary" tone="muted">
				{t('notice.body', { first, second, third })}
			</Text>
		</Card>
	);
}
