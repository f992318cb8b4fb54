import { PRESSURE_DROP_PASCALS, PRESSURE_DROP_WINDOW_MS } from '@fernshade/core/statistics';
import { HOUR_MS } from '@fernshade/core/time';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLocationAccess } from '@/components/pressure/useLocationAccess';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import BaselineComparison from './BaselineComparison';
import PressureOverlay from './PressureOverlay';
import { toHectopascals } from './pressureSeries';

export default function PressureAlignmentCard({ statistics: { days, pressureAlignment } }) {
	const { t } = useTranslation('patterns');
	const { isEnabled: isLocationEnabled } = useLocationAccess();

	if (pressureAlignment === null) {
		const settingsLink = (
			<Button
				variant="link"
				size="small"
				label={t('pressure.openSettings')}
				onPress={() => router.navigate('/more/settings', { withAnchor: true })}
			/>
		);
		return (
			<Card title={t('pressure.title')} footer={!isLocationEnabled && settingsLink}>
				<Text variant="secondary" tone="muted">
					{t(isLocationEnabled ? 'pressure.noReadings' : 'pressure.locationOff')}
				</Text>
			</Card>
		);
	}
	return (
		<Card title={t('pressure.title')} contentClassName="pt-0">
			<PressureOverlay days={days} />
			<BaselineComparison
				topic="pressure"
				tone="pain"
				alignment={pressureAlignment}
				matchingDayCount={pressureAlignment.dropDayCount}
				explanation={t('pressure.explanation', {
					hectopascals: toHectopascals(PRESSURE_DROP_PASCALS),
					hours: PRESSURE_DROP_WINDOW_MS / HOUR_MS,
				})}
			/>
		</Card>
	);
}
