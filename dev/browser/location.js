import { showToast } from '@/stores/toastStore';
import { DEV_POSITION } from '../position';

/**
 * Reports `DEV_POSITION` under the browser's own permission. An unanswered permission counts as
 * granted for a member whose switch is already on, so that the seeded members see a reading.
 * End-to-end tests set `fernshadePosition`, so that each has stations of its own.
 */
export const browserLocation = {
	hasPermission: async () =>
		(await navigator.permissions.query({ name: 'geolocation' })).state !== 'denied',
	requestPermission: () =>
		new Promise((resolve) => {
			navigator.geolocation.getCurrentPosition(
				() => resolve(true),
				(error) => resolve(error.code !== error.PERMISSION_DENIED),
				// The timeout starts after the prompt is answered, and the position itself is not needed.
				{ timeout: 1 },
			);
		}),
	openSettings: async () =>
		showToast({ message: 'In the preview, allow location in the browser’s site settings.' }),
	getPosition: async () => globalThis.fernshadePosition ?? DEV_POSITION,
};
