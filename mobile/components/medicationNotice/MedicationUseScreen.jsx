import { getLocalDate } from '@fernshade/core/time';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BulletList from '@/components/ui/BulletList';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import QueryBoundary from '@/components/ui/QueryBoundary';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { loadMedicationUse } from '@/database/medicationNoticeRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import AcuteDaysChartCard from './AcuteDaysChartCard';
import MonthBreakdown from './MonthBreakdown';
import NoticeCard from './NoticeCard';

export default function MedicationUseScreen() {
	const { t } = useTranslation('medications');
	const { isStacked } = useTheme();
	const { formatDate } = useFormatters();
	const [selectedMonth, setSelectedMonth] = useState(null);
	const query = useTrackingQuery(loadMedicationUse, { selectedMonth });

	const renderNotice = ({ months, hiddenUntil }) => (
		<NoticeCard
			months={months}
			footer={
				hiddenUntil && (
					<Text variant="secondary" tone="muted" className="shrink py-2">
						{t('notice.hiddenUntil', { date: formatDate(hiddenUntil, 'dayMonth') })}
					</Text>
				)
			}
		/>
	);

	return (
		<Screen
			title={t(isStacked ? 'detail.shortTitle' : 'detail.title')}
			footer={
				<Button
					variant="accent"
					size="large"
					icon={FileText}
					label={t('detail.summary')}
					onPress={() => router.navigate('/summary')}
				/>
			}
		>
			<QueryBoundary query={query}>
				{({ notice, months, monthStatistics, now }) => (
					<>
						{notice.isActive && renderNotice(notice)}
						<AcuteDaysChartCard
							months={months}
							selectedMonth={monthStatistics.month}
							onMonthPress={setSelectedMonth}
						/>
						<MonthBreakdown
							monthStatistics={monthStatistics}
							today={getLocalDate(now)}
							onMonthChange={setSelectedMonth}
						/>
						{['counting', 'questions'].map((key) => (
							<Card key={key} title={t(`detail.${key}Title`)}>
								<BulletList
									variant="secondary"
									items={t(`detail.${key}`, { returnObjects: true })}
								/>
							</Card>
						))}
					</>
				)}
			</QueryBoundary>
		</Screen>
	);
}
