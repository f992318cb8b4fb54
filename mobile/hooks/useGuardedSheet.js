import { useState } from 'react';
import { useRepeatedTapGuard } from './useRepeatedTapGuard';

/**
 * Holds whether a sheet is open, and absorbs the rest of a double tap whenever that changes.
 *
 * @returns {{ isOpen: boolean, setSheetOpen: (shouldOpen: boolean) => void,
 *   tapGuard: import('react').ReactNode, startTapGuard: () => void }} Render `tapGuard`.
 */
export function useGuardedSheet() {
	const [isOpen, setIsOpen] = useState(false);
	const [tapGuard, startTapGuard] = useRepeatedTapGuard();

	function setSheetOpen(shouldOpen) {
		startTapGuard();
		setIsOpen(shouldOpen);
	}

	return { isOpen, setSheetOpen, tapGuard, startTapGuard };
}
