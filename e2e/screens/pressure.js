import { expect } from '@playwright/test';
import { buildRecord, getTimeHoursAgo } from '../support/api.js';
import { getButton, getText } from '../support/locators.js';
import { addStationReadings, openAppAt } from '../support/pressure.js';
import { createScreenEntry } from '../support/screenEntries.js';

const FALLING_PASCALS = Object.fromEntries(
	Array.from({ length: 25 }, (_, hoursAgo) => [
		hoursAgo,
		Math.round(101_100 - 300 * Math.cos((Math.PI * hoursAgo) / 24)),
	]),
);

export default [
	{
		name: 'pressure-drop-with-pending-sign',
		async open({ openApp }) {
			const records = [
				buildRecord('earlySign', { at: getTimeHoursAgo(2.5), signs: ['yawning', 'stiff_neck'] }),
			];
			const device = await openAppAt(openApp, await addStationReadings(FALLING_PASCALS), {
				records,
			});
			await expect(getText(device.page, 'Down 6 hPa in 24 hours')).toBeVisible();
			return device;
		},
		mainAction: (page) => getButton(page, /^Yawning/),
	},
	createScreenEntry('pressure-location', 'Done', {
		buttons: [/Turn on location/],
		expectedText: 'Location',
	}),
];
