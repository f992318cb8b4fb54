import { useState } from 'react';
import { useRepeatedTapGuard } from '@/hooks/useRepeatedTapGuard';
import DoseSheet from './DoseSheet';

/**
 * Gives a screen the dose sheet. Whenever it opens or closes, the rest of a double tap is absorbed:
 * it could log a dose, or end the attack behind the sheet.
 *
 * @returns {[import('react').ReactNode, () => void]} The element to render, and its opener.
 */
export function useDoseSheet() {
	const [isOpen, setIsOpen] = useState(false);
	const [tapGuard, startTapGuard] = useRepeatedTapGuard();

	function setSheetOpen(shouldOpen) {
		startTapGuard();
		setIsOpen(shouldOpen);
	}

	const element = (
		<>
			{isOpen && <DoseSheet startTapGuard={startTapGuard} onClose={() => setSheetOpen(false)} />}
			{tapGuard}
		</>
	);
	return [element, () => setSheetOpen(true)];
}
