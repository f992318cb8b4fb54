import { createRecordWriter } from './recordWriter';

/**
 * Creates the entry point for reading, writing and observing an account's tracking records.
 *
 * @param {{ database: object, clock: { now: () => number }, generateUuid: () => string }} dependencies
 * @returns {{ read: Function, write: Function, notify: Function, subscribe: Function }}
 */
export function createTrackingStore({ database, clock, generateUuid }) {
	const listeners = new Set();

	/** Announces committed changes. `origin` is `local` or `remote`. */
	function notify(origin) {
		for (const listener of listeners) listener(origin);
	}

	/** Runs `operation(writer)` in one transaction. `undo` reverts it, and is null without changes. */
	async function write(operation) {
		const { result, undoSteps } = await database.transaction(async (transaction) => {
			const writer = createRecordWriter(transaction, { nowMs: clock.now(), generateUuid });
			return { result: await operation(writer), undoSteps: writer.undoSteps };
		});
		notify('local');
		const undo = () =>
			write(async (writer) => {
				for (const runUndoStep of undoSteps) await runUndoStep(writer);
			});
		return { result, undo: undoSteps.length > 0 ? undo : null };
	}

	function subscribe(listener) {
		listeners.add(listener);
		return () => void listeners.delete(listener);
	}

	return { read: database.read, write, notify, subscribe };
}
