import { confirmDeletion } from '@/stores/overlayStore';
import { useTrackingWrite } from './useTrackingWrite';

/**
 * Returns `confirmAndRemove(id, texts)`, which deletes a record after a confirmation, with Undo.
 *
 * @returns {(id: string, texts: { title: string, description: string, confirmLabel?: string,
 *   undoMessage: string }) => Promise<boolean>} Resolves to whether the record was deleted.
 */
export function useRemoveRecord() {
	const writeTracking = useTrackingWrite();
	return async (id, { undoMessage, ...texts }) =>
		(await confirmDeletion(texts)) &&
		(await writeTracking((writer) => writer.remove(id), { undoMessage })).isSaved;
}
