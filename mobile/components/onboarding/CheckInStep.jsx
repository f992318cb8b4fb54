import StepScreen from './StepScreen';

export default function CheckInStep() {
	return <StepScreen name="checkIns" />;
}
