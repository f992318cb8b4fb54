import i18next from 'i18next';
import { create } from 'zustand';

/** The open dialog and the ids of the open sheets, topmost last. */
export const useOverlayStore = create(() => ({ dialog: null, sheetIds: [] }));

/**
 * Asks the member to choose in the app's one alert dialog.
 *
 * @param {{ title: string, description: string, cancelLabel?: string,
 *   actions: { value: any, label: string, variant?: string }[] }} options
 * @returns {Promise<any>} The chosen action's `value`, or null when cancelled.
 */
export function showDialog(options) {
	useOverlayStore.getState().dialog?.close(null);
	return new Promise((resolve) => {
		const close = (value) => {
			useOverlayStore.setState({ dialog: null });
			resolve(value);
		};
		useOverlayStore.setState({ dialog: { ...options, close } });
	});
}

/**
 * Asks the member to confirm a deletion.
 *
 * @param {{ title: string, description: string, confirmLabel?: string }} options
 * @returns {Promise<boolean>}
 */
export async function confirmDeletion({ confirmLabel = i18next.t('delete'), ...texts }) {
	const actions = [{ value: true, label: confirmLabel, variant: 'destructive' }];
	return (await showDialog({ ...texts, actions })) ?? false;
}

/**
 * Asks the member before unsaved input is discarded.
 *
 * @returns {Promise<boolean>}
 */
export function confirmDiscard() {
	return confirmDeletion({
		title: i18next.t('discard.title'),
		description: i18next.t('discard.description'),
		confirmLabel: i18next.t('discard.confirm'),
		cancelLabel: i18next.t('discard.cancel'),
	});
}

/**
 * Records that a sheet is open.
 *
 * @param {string} sheetId
 * @returns {() => void} Records that it has closed.
 */
export function registerSheet(sheetId) {
	useOverlayStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
	return () =>
		useOverlayStore.setState(({ sheetIds }) => ({
			sheetIds: sheetIds.filter((id) => id !== sheetId),
		}));
}
