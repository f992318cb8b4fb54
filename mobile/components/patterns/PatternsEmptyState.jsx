import { MIN_PATTERN_ATTACK_COUNT } from '@fernshade/core/statistics';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';

export default function PatternsEmptyState({ statistics: { attackCount, months } }) {
	const { t } = useTranslation('patterns');
	return (
		<EmptyState
			icon={ChartColumn}
			title={t('empty.title')}
			description={t('empty.description', {
				count: attackCount,
				minimum: MIN_PATTERN_ATTACK_COUNT,
				monthCount: months.length,
			})}
		>
			<Button
				variant="accent"
				label={t('empty.addPastAttack')}
				onPress={() => router.navigate('/past-attack')}
				className="px-6"
			/>
			<Button
				variant="secondary"
				className="px-6"
				label={t('empty.import')}
				onPress={() => router.navigate('/import')}
			/>
		</EmptyState>
	);
}
