/** A longer delay overflows `setTimeout`, which then fires at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/**
 * Creates stand-ins for `notifications` and `backgroundTask` where Notifee is absent. Timers replace
 * the triggers, so nothing is shown while the app is closed.
 *
 * @param {object} platform - Its `hasPermission`, `requestPermission` and `openSettings`, and:
 * @param {(notification: object, onPress: Function) => (() => void) | undefined} platform.present -
 *   Shows a notification, and returns the function that removes it unless it expires by itself.
 * @returns {{ notifications: object, backgroundTask: object }}
 */
export function createNotificationServices({ present, ...permissionMethods }) {
	const cancelersById = new Map();
	let pressListener;

	async function cancel(ids) {
		for (const id of ids) {
			cancelersById.get(id)?.();
			cancelersById.delete(id);
		}
	}

	async function display(notification) {
		function handlePress() {
			cancel([notification.id]);
			pressListener(notification.data);
		}
		cancelersById.set(notification.id, present(notification, handlePress));
	}

	async function schedule(notification, epochMs) {
		await cancel([notification.id]);
		const delayMs = epochMs - Date.now();
		if (delayMs > MAX_TIMEOUT_MS) return;
		const timerId = setTimeout(() => display(notification), delayMs);
		cancelersById.set(notification.id, () => clearTimeout(timerId));
	}

	return {
		notifications: {
			...permissionMethods,
			display,
			schedule,
			cancel,
			cancelAll: () => cancel([...cancelersById.keys()]),
			listIds: async () => [...cancelersById.keys()],
			async setPressListener(listener) {
				pressListener = listener;
			},
		},
		backgroundTask: { define() {}, async setEnabled() {} },
	};
}
