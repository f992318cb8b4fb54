import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Tells whether the system's reduced-motion setting is on. */
export function useSystemReducedMotion() {
	const [isMotionReduced, setIsMotionReduced] = useState(false);
	useEffect(() => {
		AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
		const subscription = AccessibilityInfo.addEventListener(
			'reduceMotionChanged',
			setIsMotionReduced,
		);
		return () => subscription.remove();
	}, []);
	return isMotionReduced;
}
