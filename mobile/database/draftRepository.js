import { getValue, setValue } from './keyValueRepository';

const getStorageKey = (draftKey) => `postDraft:${draftKey}`;

/**
 * Reads an unsent post.
 *
 * @param {object} reader
 * @param {string} draftKey - Identifies the space, thread or edited post.
 * @returns {Promise<{ id: string, body: string, anonymous: boolean } | null>}
 */
export function getDraft(reader, draftKey) {
	return getValue(reader, getStorageKey(draftKey));
}

/**
 * Creates `saveDraft(draft)`, which can be called on every keystroke: calls that wait for the
 * database share one write of the latest draft. A null draft deletes the stored one.
 *
 * @param {object} database
 * @param {string} draftKey
 * @returns {(draft: object | null) => Promise<void>}
 */
export function createDraftWriter(database, draftKey) {
	let pendingWrite = null;
	return (draft) => {
		if (pendingWrite) return Object.assign(pendingWrite, { draft }).result;
		const write = { draft };
		const releaseWrite = () => {
			if (pendingWrite === write) pendingWrite = null;
		};
		pendingWrite = write;
		write.result = database
			.transaction((transaction) => {
				releaseWrite();
				return setValue(transaction, getStorageKey(draftKey), write.draft);
			})
			.finally(releaseWrite);
		return write.result;
	};
}
