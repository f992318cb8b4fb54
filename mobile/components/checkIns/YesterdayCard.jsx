import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { setAttackFreeDay } from '@/database/homeRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';

/** Lets a check-in that is opened after midnight be answered for its own `date`. */
export default function YesterdayCard({ date }) {
	const { t } = useTranslation('checkIns');
	const { formatDate } = useFormatters();
	const writeTracking = useTrackingWrite();
	const confirmNoAttack = () =>
		writeTracking((writer) => setAttackFreeDay(writer, date, true), {
			undoMessage: t('yesterday.marked'),
		});

	const footer = (
		<>
			<Button
				variant="link"
				size="small"
				label={t('yesterday.addAttack')}
				onPress={() => router.navigate(`/past-attack?date=${date}`)}
			/>
			<Button
				variant="link"
				size="small"
				label={t('yesterday.noAttack')}
				onPress={confirmNoAttack}
			/>
		</>
	);
	return (
		<Card title={t('yesterday.title')} footer={footer}>
			<Text variant="secondary" tone="muted">
				{t('yesterday.description', { date: formatDate(date, 'long') })}
			</Text>
		</Card>
	);
}
