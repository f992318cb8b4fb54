import { useGuardedSheet } from '@/hooks/useGuardedSheet';
import DoseSheet from './DoseSheet';

/**
 * Gives a screen the dose sheet. Whenever it opens or closes, the rest of a double tap is absorbed:
 * it could log a dose, or end the attack behind the sheet.
 *
 * @returns {[import('react').ReactNode, () => void]} The element to render, and its opener.
 */
export function useDoseSheet() {
	const { isOpen, setSheetOpen, tapGuard, startTapGuard } = useGuardedSheet();

	const element = (
		<>
			{isOpen && <DoseSheet startTapGuard={startTapGuard} onClose={() => setSheetOpen(false)} />}
			{tapGuard}
		</>
	);
	return [element, () => setSheetOpen(true)];
}
