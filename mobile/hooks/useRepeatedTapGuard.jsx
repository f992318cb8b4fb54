import { Portal } from '@rn-primitives/portal';
import { useId, useState } from 'react';
import RepeatedTapGuard from '@/components/ui/RepeatedTapGuard';

/**
 * Absorbs the rest of a double tap on the whole screen, for an action that moves other controls to
 * the position of the tap.
 *
 * @returns {[import('react').ReactNode, () => void]} The element to render, and `startGuard`.
 */
export function useRepeatedTapGuard() {
	const portalName = useId();
	const [startCount, setStartCount] = useState(0);
	const element = startCount > 0 && (
		<Portal name={portalName}>
			<RepeatedTapGuard key={`${portalName}${startCount}`} />
		</Portal>
	);
	return [element, () => setStartCount((count) => count + 1)];
}
