import LocationSwitchRow from '@/components/pressure/LocationSwitchRow';
import ListGroup from '@/components/ui/ListGroup';
import { useProfile } from '@/hooks/useProfile';
import StepScreen from './StepScreen';

export default function LocationStep() {
	const { locationEnabled } = useProfile();
	return (
		<StepScreen name="location" isAnswered={locationEnabled}>
			<ListGroup>
				<LocationSwitchRow />
			</ListGroup>
		</StepScreen>
	);
}
