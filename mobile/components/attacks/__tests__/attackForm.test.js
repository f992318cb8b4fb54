import { FIELD_DEFAULTS } from '@fernshade/core/schemas';
import { setTimeZone } from '@/testing/setTimeZone';
import {
	attackFormSchema,
	findWindowIssues,
	followStartDate,
	resolveEventMove,
	toFormValues,
} from '../attackForm';

const toTime = (dayAndTime) => `2026-06-${dayAndTime}:00.000+00:00`;
const now = toTime('10T12:00');
const original = {
	attack: {
		...FIELD_DEFAULTS.attack,
		id: 'attack',
		startAt: toTime('05T08:00'),
		endAt: toTime('05T16:00'),
	},
	painPoints: [{ at: toTime('05T08:00') }],
	doses: [{ takenAt: toTime('05T14:00') }],
	lastEventAt: toTime('05T14:00'),
};
const buildValues = (changes) => ({ ...toFormValues(original.attack, now), ...changes });

beforeEach(() => setTimeZone('UTC'));

describe('attackFormSchema', () => {
	it('refuses a start and an end whose times were not chosen', () => {
		const { error } = attackFormSchema.safeParse(
			buildValues({ startAt: '2026-06-05', endAt: '2026-06-05' }),
		);
		expect(error.issues).toMatchObject([
			{ path: ['startAt'], params: { code: 'time_required' } },
			{ path: ['endAt'], params: { code: 'time_required' } },
		]);
	});
});

describe('followStartDate', () => {
	it.each([
		[toTime('06T07:00'), toTime('03T07:00')],
		['2026-06-05', '2026-06-02'],
	])('moves the end %s by as many days as the start', (endAt, expectedEndAt) => {
		expect(followStartDate(buildValues({ endAt }), toTime('02T08:00'))).toBe(expectedEndAt);
	});
});

describe('resolveEventMove', () => {
	it.each([
		['05T07:00', '05T16:00', null],
		['05T09:00', '05T16:00', false],
		['04T23:00', '05T16:00', false],
		['04T08:00', '04T16:00', true],
	])('for the window %s to %s returns %s', (start, end, expectedMove) => {
		const values = buildValues({ startAt: toTime(start), endAt: toTime(end) });
		expect(resolveEventMove(values, original)).toBe(expectedMove);
	});
});

describe('findWindowIssues', () => {
	it.each([false, true])(
		'refuses to move a dose into the future, with isInProgress %s',
		(isInProgress) => {
			const values = buildValues({
				startAt: toTime('10T08:00'),
				endAt: toTime('10T11:00'),
				isInProgress,
			});
			const issue = findWindowIssues(values, original, now).startAt;
			expect(issue).toMatchObject({
				code: 'moved_event_in_future',
				limit: toTime('10T14:00'),
				correction: toTime('10T06:00'),
			});
			expect(findWindowIssues({ ...values, startAt: issue.correction }, original, now)).toEqual({
				endAt: null,
			});
		},
	);
});
