import CycleScreen from '@/components/cycle/CycleScreen';
import CycleTrackingGate from '@/components/cycle/CycleTrackingGate';

export default function CycleRoute() {
	return (
		<CycleTrackingGate>
			<CycleScreen />
		</CycleTrackingGate>
	);
}
