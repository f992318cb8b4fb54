import { useEffect, useState } from 'react';
import Pressable from '@/components/ui/Pressable';

const TAP_INTERVAL_MS = 350;

/** Covers its parent until the burst of taps that mounted it ends, so they press no new control. */
export default function RepeatedTapGuard() {
	const [tapCount, setTapCount] = useState(0);
	const [isActive, setIsActive] = useState(true);

	useEffect(() => {
		const timeoutId = setTimeout(() => setIsActive(false), TAP_INTERVAL_MS);
		return () => clearTimeout(timeoutId);
	}, [tapCount]);

	return (
		isActive && (
			<Pressable
				aria-hidden
				tabIndex={-1}
				onPress={() => setTapCount(tapCount + 1)}
				className="absolute inset-0"
			/>
		)
	);
}
