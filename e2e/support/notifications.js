import { buildRecord } from './api.js';

/** Runs in the page: replaces the Notification API, whose prompt and banners a test cannot reach. */
function installNotificationRecorder({ permission, promptAnswer }) {
	globalThis.Notification = class extends EventTarget {
		static permission = permission;
		static promptCount = 0;
		static instances = [];

		static async requestPermission() {
			if (this.permission === 'default') {
				this.promptCount += 1;
				this.permission = promptAnswer;
			}
			return this.permission;
		}

		constructor(title, { body, silent }) {
			super();
			this.content = { title, body, silent, isClosed: false };
			this.constructor.instances.push(this);
		}

		close() {
			this.content.isClosed = true;
		}
	};
}

/**
 * Creates the `beforeLoad` option of `openApp` that records the page's notifications.
 *
 * @param {{ permission?: string, promptAnswer?: string }} [options]
 * @returns {(page: import('@playwright/test').Page) => Promise<void>}
 */
export function recordNotifications({ permission = 'default', promptAnswer = 'granted' } = {}) {
	return (page) => page.addInitScript(installNotificationRecorder, { permission, promptAnswer });
}

/** Lists every notification that the page has shown. */
export const listNotifications = (page) =>
	page.evaluate(() => Notification.instances.map(({ content }) => content));

/** Counts the permission prompts that the page has caused. */
export const getPromptCount = (page) => page.evaluate(() => Notification.promptCount);

/** Presses the page's latest notification. */
export const pressNotification = (page) =>
	page.evaluate(() => Notification.instances.at(-1).dispatchEvent(new Event('click')));

/** Builds a daily check-in schedule that is on; `fields` override its values. */
export function buildScheduleRecord(timeLocal, fields) {
	return buildRecord('checkInSchedule', {
		timeLocal,
		days: [0, 1, 2, 3, 4, 5, 6],
		enabled: true,
		...fields,
	});
}
