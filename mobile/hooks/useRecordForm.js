import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reportFailedWrite } from '@/lib/reportFailedWrite';
import { hideToast, showToast } from '@/stores/toastStore';
import { useDiscardGuard } from './useDiscardGuard';
import { useGetNow } from './useGetNow';
import { useSchemaForm } from './useSchemaForm';
import { useTrackingWrite } from './useTrackingWrite';

/**
 * Runs the form of a route that edits tracking records. Closing the route saves valid changes, and
 * asks before discarding invalid ones. Repeated taps save once.
 *
 * @param {object} options
 * @param {import('zod/mini').ZodMiniType} options.schema
 * @param {object} options.defaultValues
 * @param {(values: object, now: string) => Record<string, object | null>} [options.findTimeIssues] -
 *   The `EventTimeIssue` of each time field; any issue blocks saving.
 * @param {(values: object) => Promise<object | null>} [options.confirmValues] - May ask the member
 *   before the write. It resolves to the values to write, or to null to keep editing.
 * @param {(writer: object, values: object) => Promise<unknown>} options.write
 * @param {(values: object) => string | undefined} [options.getUndoMessage] - Offers Undo for a write.
 * @returns {{ form: object, values: object, timeIssues: object, setValues: Function,
 *   submit: Function, close: Function }} `close` leaves without saving, after a deletion.
 */
export function useRecordForm({
	schema,
	defaultValues,
	findTimeIssues = () => ({}),
	confirmValues = async (values) => values,
	write,
	getUndoMessage,
}) {
	const { t } = useTranslation('validation');
	const getNow = useGetNow();
	const writeTracking = useTrackingWrite();
	const form = useSchemaForm(schema, defaultValues);
	const values = useWatch({ control: form.control });
	const saveAttemptRef = useRef(null);

	async function validateAndWrite() {
		const hasTimeIssue = Object.values(findTimeIssues(form.getValues(), getNow())).some(Boolean);
		let validValues = null;
		await form.handleSubmit((parsedValues) => {
			validValues = parsedValues;
		})();
		if (hasTimeIssue || !validValues) {
			showToast({ message: t('notSaved'), isError: true });
			return false;
		}
		hideToast();
		const confirmedValues = await confirmValues(validValues).catch(reportFailedWrite);
		if (!confirmedValues) return false;
		const { isSaved } = await writeTracking((writer) => write(writer, confirmedValues), {
			undoMessage: getUndoMessage?.(confirmedValues),
		});
		return isSaved;
	}

	async function trySave() {
		const isSaved = await (saveAttemptRef.current ??= validateAndWrite());
		if (!isSaved) saveAttemptRef.current = null;
		return isSaved;
	}

	const { isDirty, isSubmitted } = form.formState;
	const close = useDiscardGuard(isDirty, trySave);

	async function submit() {
		if (await trySave()) close();
	}

	function setValues(changes) {
		const options = { shouldDirty: true, shouldValidate: isSubmitted };
		for (const [name, value] of Object.entries(changes)) form.setValue(name, value, options);
	}

	return { form, values, timeIssues: findTimeIssues(values, getNow()), setValues, submit, close };
}
