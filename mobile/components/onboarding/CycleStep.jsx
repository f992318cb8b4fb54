import CycleSwitchRow from '@/components/cycle/CycleSwitchRow';
import ListGroup from '@/components/ui/ListGroup';
import { useProfile } from '@/hooks/useProfile';
import StepScreen from './StepScreen';

export default function CycleStep() {
	const { cycleTracking } = useProfile();
	return (
		<StepScreen name="cycle" isAnswered={cycleTracking}>
			<ListGroup>
				<CycleSwitchRow />
			</ListGroup>
		</StepScreen>
	);
}
