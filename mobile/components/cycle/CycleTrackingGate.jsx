import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import Screen from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useProfile';
import { goBack } from '@/lib/navigation';

/** Leaves a cycle route while cycle tracking is off, as after a link or a change on another device. */
export default function CycleTrackingGate({ children }) {
	const { cycleTracking } = useProfile();
	const isFocused = useIsFocused();
	useEffect(() => {
		if (isFocused && !cycleTracking) goBack();
	}, [isFocused, cycleTracking]);
	return cycleTracking ? children : <Screen />;
}
