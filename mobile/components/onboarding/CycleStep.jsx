import CycleSwitchRow from '@/components/cycle/CycleSwitchRow';
import ListGroup from '@/components/ui/ListGroup';
import { useProfile } from '@/hooks/useProfile';
import StepScreen from './StepScreen';
import { useOnboardingStep } from './useOnboardingStep';

export default function CycleStep() {
	const { cycleTracking } = useProfile();
	const step = useOnboardingStep('cycle');
	return (
		<StepScreen step={step} isAnswered={cycleTracking}>
			<ListGroup>
				<CycleSwitchRow />
			</ListGroup>
		</StepScreen>
	);
}
