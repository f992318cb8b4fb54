import { buildAttack, buildRecord } from '@fernshade/core/testing';
import { DAY_MS, HOUR_MS, MINUTE_MS, toEventTime } from '@fernshade/core/time';
import { AlarmType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifierFixture, waitUntilIdle } from '@/testing/createNotifierFixture';
import { fakeNotifeeModule, notificationCenter } from '@/testing/fakeNotifeeModule';
import { setTimeZone } from '@/testing/setTimeZone';
import { startNotifier } from '../notifier';

const buildSchedule = (timeLocal, fields) =>
	buildRecord('checkInSchedule', {
		timeLocal,
		days: [0, 1, 2, 3, 4, 5, 6],
		enabled: true,
		...fields,
	});

const listTriggers = () =>
	[...notificationCenter.triggers.values()].sort(
		(first, second) => first.trigger.timestamp - second.trigger.timestamp,
	);
const formatTriggerTime = ({ trigger }) => toEventTime(trigger.timestamp).replace(':00.000', '');
const listTriggerTimes = () => listTriggers().map(formatTriggerTime);

/** Advances the clock, fires the triggers that are due and returns their times. */
function fireTriggers(durationMs) {
	jest.setSystemTime(Date.now() + durationMs);
	const dueEntries = listTriggers().filter(({ trigger }) => trigger.timestamp <= Date.now());
	for (const { notification } of dueEntries) {
		notificationCenter.triggers.delete(notification.id);
		notificationCenter.displayed.set(notification.id, notification);
	}
	return dueEntries.map(formatTriggerTime);
}

describe('scheduleCheckIns', () => {
	it('sets inexact one-time triggers for the weekdays of the schedules that are on', async () => {
		await createNotifierFixture({
			records: [
				buildSchedule('08:30', { days: [1, 3] }),
				buildSchedule('20:00', { days: [0] }),
				buildSchedule('13:00', { enabled: false }),
				buildSchedule('14:00', { days: [] }),
			],
		});
		expect(listTriggerTimes().slice(0, 3)).toEqual([
			'2026-06-17T08:30+02:00',
			'2026-06-21T20:00+02:00',
			'2026-06-22T08:30+02:00',
		]);
		expect(listTriggers()[0]).toMatchObject({
			notification: {
				title: 'Check-in',
				body: 'How is your day going?',
				data: { checkInDate: '2026-06-17' },
			},
			trigger: { repeatFrequency: -1, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
		});
	});

	it('holds the next 20 triggers, then one a day up to 48, and adds only missing ones later', async () => {
		const records = Array.from({ length: 12 }, (_, index) => buildSchedule(`${12 + index}:30`));
		const { notifier } = await createNotifierFixture({ records });
		expect(listTriggerTimes()).toHaveLength(48);
		expect(listTriggerTimes().slice(18, 22)).toEqual([
			'2026-06-16T18:30+02:00',
			'2026-06-16T19:30+02:00',
			'2026-06-16T23:30+02:00',
			'2026-06-17T23:30+02:00',
		]);
		expect(listTriggerTimes().at(-1)).toBe('2026-07-13T23:30+02:00');

		fakeNotifeeModule.createTriggerNotification.mockClear();
		fireTriggers(2 * HOUR_MS);
		await notifier.refreshNotifications();
		expect(listTriggerTimes()).toHaveLength(48);
		expect(fakeNotifeeModule.createTriggerNotification).toHaveBeenCalledTimes(2);
		expect(notificationCenter.displayed.size).toBe(1);
	});

	it.each([
		['2026-03-29T00:00:00+01:00', ['02:30'], '2026-03-29T03:30+02:00', '2026-03-30T02:30+02:00'],
		[
			'2026-03-29T00:00:00+01:00',
			['02:30', '03:30'],
			'2026-03-29T03:30+02:00',
			'2026-03-30T02:30+02:00',
		],
		['2026-10-25T00:00:00+02:00', ['02:30'], '2026-10-25T02:30+02:00', '2026-10-26T02:30+01:00'],
	])(
		'fires once on the daylight-saving day from %s for %j',
		async (now, times, expectedTime, nextTime) => {
			const records = times.map((time) => buildSchedule(time));
			const { notifier } = await createNotifierFixture({ now, records });
			const firedTimes = [];
			for (let step = 0; step < 18; step += 1) {
				firedTimes.push(...fireTriggers(20 * MINUTE_MS));
				await notifier.refreshNotifications();
			}
			expect(firedTimes).toEqual([expectedTime]);
			expect(listTriggerTimes()[0]).toBe(nextTime);
		},
	);

	it.each([
		['America/Los_Angeles', '2026-06-15T20:00-07:00'],
		['Pacific/Auckland', '2026-06-16T20:00+12:00'],
	])('keeps the wall-clock time after travel to %s', async (timeZone, expectedTime) => {
		const { notifier } = await createNotifierFixture({ records: [buildSchedule('20:00')] });
		setTimeZone(timeZone);
		await notifier.refreshNotifications();
		expect(listTriggerTimes()[0]).toBe(expectedTime);
		expect(listTriggerTimes().map((time) => time.slice(11, 16))).toEqual(Array(48).fill('20:00'));
	});

	it('follows a schedule that another device edits and then deletes', async () => {
		const schedule = buildSchedule('20:00');
		const { receiveRecords } = await createNotifierFixture({ records: [schedule] });
		await receiveRecords([{ ...schedule, timeLocal: '21:15' }]);
		expect(listTriggerTimes()[0]).toBe('2026-06-15T21:15+02:00');
		await receiveRecords([{ ...schedule, deleted: true }]);
		expect(listTriggerTimes()).toEqual([]);
	});

	it('silences every pending trigger when Migraine Mode starts', async () => {
		const { account } = await createNotifierFixture({ records: [buildSchedule('20:00')] });
		const listAlertOptions = () =>
			listTriggers().map(({ notification: { ios, android } }) =>
				Platform.OS === 'ios' ? ios : notificationCenter.channels.get(android.channelId),
			);
		expect(listAlertOptions()).toMatchObject(Array(48).fill({ sound: 'default' }));

		await account.profileStore.getState().updateProfile({ migraineMode: true });
		await waitUntilIdle();
		const expectedOptions = Platform.select({
			ios: { interruptionLevel: 'passive', foregroundPresentationOptions: { banner: false } },
			android: { importance: AndroidImportance.LOW, vibration: false, lights: false },
		});
		expect(listAlertOptions()).toMatchObject(Array(48).fill(expectedOptions));
		expect(listAlertOptions().filter(({ sound }) => sound)).toEqual([]);
	});

	it('removes the shown and later check-ins of a day once it is logged', async () => {
		const records = [buildSchedule('13:00'), buildSchedule('20:00')];
		const { receiveRecords } = await createNotifierFixture({ records });
		expect(fireTriggers(2 * HOUR_MS)).toHaveLength(1);
		await receiveRecords([buildRecord('attackFreeDay', { date: '2026-06-15' })]);
		expect(notificationCenter.displayed.size).toBe(0);
		expect(listTriggerTimes()[0]).toBe('2026-06-16T13:00+02:00');
	});

	it('pauses during an attack, for at most 72 hours', async () => {
		const attack = buildAttack('2026-06-15T09:00:00+02:00', { endAt: null });
		const records = [buildSchedule('20:00'), attack];
		const { receiveRecords } = await createNotifierFixture({ records });
		expect(listTriggerTimes()[0]).toBe('2026-06-18T20:00+02:00');
		await receiveRecords([{ ...attack, status: 'ended', endAt: '2026-06-15T11:00:00+02:00' }]);
		expect(listTriggerTimes()[0]).toBe('2026-06-16T20:00+02:00');
	});

	it('keeps a due trigger that the system has delayed, until Migraine Mode starts', async () => {
		const { account, notifier } = await createNotifierFixture({
			records: [buildSchedule('12:30')],
		});
		jest.setSystemTime(Date.now() + 40 * MINUTE_MS);
		await notifier.refreshNotifications();
		expect(listTriggerTimes()[0]).toBe('2026-06-15T12:30+02:00');
		expect(listTriggerTimes()).toHaveLength(49);

		await account.profileStore.getState().updateProfile({ migraineMode: true });
		await waitUntilIdle();
		expect(listTriggerTimes()[0]).toBe('2026-06-16T12:30+02:00');
	});

	it('sets every trigger again after a restart', async () => {
		const { services, account } = await createNotifierFixture({
			records: [buildSchedule('20:00')],
		});
		fakeNotifeeModule.createTriggerNotification.mockClear();
		startNotifier(services, account);
		await waitUntilIdle();
		expect(fakeNotifeeModule.createTriggerNotification).toHaveBeenCalledTimes(48);
	});

	it('covers five weeks without a run, then clears the old check-ins and resumes at a start', async () => {
		const records = [buildSchedule('13:00'), buildSchedule('20:00')];
		const { services, account } = await createNotifierFixture({ records });
		expect(listTriggers()[0].notification.android?.timeoutAfter).toBe(
			Platform.select({ android: DAY_MS }),
		);
		const firedDates = new Set(fireTriggers(70 * DAY_MS).map((time) => time.slice(0, 10)));
		expect(firedDates.size).toBe(38);

		startNotifier(services, account);
		await waitUntilIdle();
		expect(notificationCenter.displayed.size).toBe(0);
		expect(listTriggerTimes()).toHaveLength(48);
		expect(listTriggerTimes()[0]).toBe('2026-08-24T13:00+02:00');
	});

	it('sets nothing until the permission is granted', async () => {
		const records = [buildSchedule('20:00')];
		const { notifier } = await createNotifierFixture({ records, isAuthorized: false });
		expect(listTriggerTimes()).toEqual([]);
		await notifier.permissionStore.getState().requestPermission();
		await waitUntilIdle();
		expect(listTriggerTimes()).toHaveLength(48);
	});

	it('sets nothing after the notifier stops', async () => {
		const { notifier, receiveRecords } = await createNotifierFixture();
		await notifier.stop();
		await receiveRecords([buildSchedule('20:00')]);
		await notifier.refreshNotifications();
		expect(listTriggerTimes()).toEqual([]);
	});
});
