import {
	addIssue,
	dateSchema,
	FIELD_DEFAULTS,
	findEventTimeIssue,
	RECORD_FIELDS,
} from '@fernshade/core/schemas';
import { getLocalDate, setWallClock } from '@fernshade/core/time';
import * as z from 'zod/mini';
import { requiredUseSchema } from '@/components/medications/medicationForm';

export const doseFormSchema = z.object({
	...RECORD_FIELDS.medicationDose,
	name: z.string().check((context) => {
		if (context.value === '') addIssue(context, { code: 'medications:dose.medicationRequired' });
	}),
	isAcute: requiredUseSchema,
});

function getDefaultTime({ attack, date, now }) {
	if (attack?.endAt) return attack.startAt;
	const isEarlierDate = dateSchema.safeParse(date).success && date < getLocalDate(now);
	return isEarlierDate ? setWallClock(now, { date, time: '12:00' }) : now;
}

/**
 * Returns the values of a new dose: at the start of an ended attack, at noon of an earlier `date`,
 * or else now.
 *
 * @param {{ attack: object | null, date?: string, now: string }} context
 * @returns {object}
 */
export function getNewDoseValues(context) {
	return {
		...FIELD_DEFAULTS.medicationDose,
		name: '',
		isAcute: null,
		attackId: context.attack?.id ?? null,
		takenAt: getDefaultTime(context),
	};
}

/**
 * Checks a dose's time. An unchanged one passes, even if another device's clock put it ahead.
 *
 * @param {string} takenAt
 * @param {{ dose: object | null, attack: object | null, now: string }} context - `attack` is the
 *   one that a new dose is added to.
 * @returns {object | null} An `EventTimeIssue`.
 */
export function findDoseTimeIssue(takenAt, { dose, attack, now }) {
	return takenAt === dose?.takenAt ? null : findEventTimeIssue(takenAt, { now, attack });
}
