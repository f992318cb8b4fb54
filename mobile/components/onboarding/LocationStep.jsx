import LocationSwitchRow from '@/components/pressure/LocationSwitchRow';
import ListGroup from '@/components/ui/ListGroup';
import { useProfile } from '@/hooks/useProfile';
import StepScreen from './StepScreen';
import { useOnboardingStep } from './useOnboardingStep';

export default function LocationStep() {
	const { locationEnabled } = useProfile();
	const step = useOnboardingStep('location');
	return (
		<StepScreen step={step} isAnswered={locationEnabled}>
			<ListGroup>
				<LocationSwitchRow />
			</ListGroup>
		</StepScreen>
	);
}
