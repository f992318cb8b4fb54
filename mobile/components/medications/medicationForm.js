import { addIssue, checkDateOrder, FIELD_DEFAULTS, RECORD_FIELDS } from '@fernshade/core/schemas';
import * as z from 'zod/mini';
import { pickDrugFields } from '@/database/medicationRepository';

export const EMPTY_MEDICATION = { ...FIELD_DEFAULTS.medication, name: '', isAcute: null };

/** `isAcute` in a form, where it is null until the catalog or the member sets it. */
export const requiredUseSchema = z.nullable(RECORD_FIELDS.medication.isAcute).check((context) => {
	if (context.value === null) addIssue(context, { code: 'medications:use.required' });
});

/** Only a preventive has dates, so those of an acute medication are dropped before validation. */
function toMedicationFields(values) {
	const { startDate, endDate } = values.isAcute === false ? values : EMPTY_MEDICATION;
	return { ...pickDrugFields(values), startDate, endDate };
}

export const medicationFormSchema = z.pipe(
	z.transform(toMedicationFields),
	z.object({ ...RECORD_FIELDS.medication, isAcute: requiredUseSchema }).check(checkDateOrder),
);
