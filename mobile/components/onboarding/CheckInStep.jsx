import CheckInList from '@/components/checkIns/CheckInList';
import { listCheckInSchedules } from '@/database/checkInRepository';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import StepScreen from './StepScreen';
import { useOnboardingStep } from './useOnboardingStep';

export default function CheckInStep() {
	const step = useOnboardingStep('checkIns');
	const { data: schedules = [] } = useTrackingQuery(listCheckInSchedules);
	return (
		<StepScreen step={step} isAnswered={schedules.some(({ enabled }) => enabled)}>
			<CheckInList />
		</StepScreen>
	);
}
