import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import QueryBoundary from '@/components/ui/QueryBoundary';
import Screen from '@/components/ui/Screen';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { loadPatterns } from '@/database/patternsRepository';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import PatternCards from './PatternCards';

const MONTH_COUNTS = [3, 6, 12];
const DEFAULT_MONTH_COUNT = 6;

export default function PatternsScreen() {
	const { t } = useTranslation('patterns');
	const [monthCount, setMonthCount] = useState(DEFAULT_MONTH_COUNT);
	const query = useTrackingQuery(loadPatterns, { monthCount });

	return (
		<Screen
			kind="tab"
			title={t('tabs.patterns')}
			headerAccessory={
				<Button
					variant="link"
					size="small"
					icon={FileText}
					label={t('more.summary')}
					onPress={() => router.navigate('/summary')}
				/>
			}
		>
			<SegmentedControl
				label={t('range.label')}
				options={MONTH_COUNTS.map((count) => ({
					value: count,
					label: t('range.months', { count }),
				}))}
				value={monthCount}
				onChange={setMonthCount}
			/>
			<QueryBoundary query={query}>
				{(statistics) => <PatternCards statistics={statistics} />}
			</QueryBoundary>
		</Screen>
	);
}
