import {
	addIssue,
	FIELD_DEFAULTS,
	findEventTimeIssue,
	RECORD_FIELDS,
} from '@fernshade/core/schemas';
import * as z from 'zod/mini';
import { requiredUseSchema } from '@/components/medications/medicationForm';
import { getNoonOfEarlierDate } from '@/lib/routeDate';

export const doseFormSchema = z.object({
	...RECORD_FIELDS.medicationDose,
	name: z.string().check((context) => {
		if (context.value === '') addIssue(context, { code: 'medications:dose.medicationRequired' });
	}),
	isAcute: requiredUseSchema,
});

/**
 * Returns the values of a new dose: at the start of an ended attack, at noon of an earlier `date`,
 * or else now.
 *
 * @param {{ attack: object | null, date?: string, now: string }} context
 * @returns {object}
 */
export function getNewDoseValues({ attack, date, now }) {
	return {
		...FIELD_DEFAULTS.medicationDose,
		name: '',
		isAcute: null,
		attackId: attack?.id ?? null,
		takenAt: attack?.endAt ? attack.startAt : (getNoonOfEarlierDate(date, now) ?? now),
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
