import { useState } from 'react';
import DoseSheet from './DoseSheet';

/**
 * Gives a screen the dose sheet.
 *
 * @returns {[import('react').ReactNode, () => void]} The element to render, and its opener.
 */
export function useDoseSheet() {
	const [isOpen, setIsOpen] = useState(false);
	return [isOpen && <DoseSheet onClose={() => setIsOpen(false)} />, () => setIsOpen(true)];
}
