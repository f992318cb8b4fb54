import { useState } from 'react';
import { updateAttack } from '@/database/attackWrites';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';

/**
 * Saves each change to an attack as it is made. The returned attack includes a change at once, so a
 * fast second tap builds on the first; a failed write returns it to the stored values.
 *
 * @param {object} storedAttack
 * @returns {[object, (changes: object) => Promise<void>]}
 */
export function useAttackAutosave(storedAttack) {
	const writeTracking = useTrackingWrite();
	const [localChanges, setLocalChanges] = useState({});

	async function saveChanges(changes) {
		setLocalChanges((previous) => ({ ...previous, ...changes }));
		const { isSaved } = await writeTracking((writer) =>
			updateAttack(writer, storedAttack.id, changes),
		);
		if (!isSaved) setLocalChanges({});
	}

	return [{ ...storedAttack, ...localChanges }, saveChanges];
}
