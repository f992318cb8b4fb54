import { createMedicationDraft } from '@fernshade/core/catalogs';
import { addIssue, checkDateOrder, FIELD_DEFAULTS, RECORD_FIELDS } from '@fernshade/core/schemas';
import * as z from 'zod/mini';
import { pickDrugFields } from '@/database/medicationRepository';

export const EMPTY_MEDICATION = { ...FIELD_DEFAULTS.medication, name: '', isAcute: null };

/** `isAcute` in a form, where it is null until the catalog or the member sets it. */
export const requiredUseSchema = z.nullable(RECORD_FIELDS.medication.isAcute).check((context) => {
	if (context.value === null) addIssue(context, { code: 'medications:use.required' });
});

/** Moves a strength typed after the name into its empty field. Only a preventive has dates. */
function toMedicationFields(values) {
	const { startDate, endDate } = values.isAcute === false ? values : EMPTY_MEDICATION;
	const { name, strength } = values.strength ? values : createMedicationDraft(values.name);
	return { ...pickDrugFields({ ...values, name, strength }), startDate, endDate };
}

export const medicationFormSchema = z.pipe(
	z.transform(toMedicationFields),
	z.object({ ...RECORD_FIELDS.medication, isAcute: requiredUseSchema }).check(checkDateOrder),
);
