import { Portal } from '@rn-primitives/portal';
import { useId, useState } from 'react';
import RepeatedTapGuard from '@/components/quickLog/RepeatedTapGuard';
import DoseSheet from './DoseSheet';

/**
 * Gives a screen the dose sheet. Whenever the controls under the thumb change, the rest of a double
 * tap is absorbed: it could log a dose, or end the attack behind the sheet.
 *
 * @returns {[import('react').ReactNode, () => void]} The element to render, and its opener.
 */
export function useDoseSheet() {
	const portalName = useId();
	const [isOpen, setIsOpen] = useState(false);
	const [guardCount, setGuardCount] = useState(0);
	const restartGuard = () => setGuardCount((count) => count + 1);

	function setSheetOpen(shouldOpen) {
		restartGuard();
		setIsOpen(shouldOpen);
	}

	const element = guardCount > 0 && (
		<>
			{isOpen && <DoseSheet onSelect={restartGuard} onClose={() => setSheetOpen(false)} />}
			<Portal name={portalName}>
				<RepeatedTapGuard key={`${portalName}${guardCount}`} />
			</Portal>
		</>
	);
	return [element, () => setSheetOpen(true)];
}
