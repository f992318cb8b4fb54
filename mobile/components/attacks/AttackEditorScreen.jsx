import { compareEventTimes, getLocalDate, hasTimeOfDay } from '@fernshade/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipSections from '@/components/chips/ChipSections';
import BoundField from '@/components/ui/BoundField';
import Button from '@/components/ui/Button';
import DateTimeField from '@/components/ui/DateTimeField';
import ListGroup from '@/components/ui/ListGroup';
import Screen from '@/components/ui/Screen';
import SwitchRow from '@/components/ui/SwitchRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecordForm } from '@/hooks/useRecordForm';
import {
	attackFormSchema,
	findWindowIssues,
	followStartDate,
	resolveEventMove,
	saveAttackForm,
	toFormValues,
} from './attackForm';
import DisabilityField from './DisabilityField';
import PainLevelField from './PainLevelField';

/** Edits an attack, or logs a past one when `attack` has no id. */
export default function AttackEditorScreen({ canBeInProgress, now, ...detail }) {
	const { t } = useTranslation('attacks');
	const [attack] = useState(detail.attack);
	const [isEndDateEdited, setIsEndDateEdited] = useState(false);
	const { formatDuration } = useFormatters();
	const original = { ...detail, attack };
	const { form, values, timeIssues, setValues, submit } = useRecordForm({
		schema: attackFormSchema,
		defaultValues: toFormValues(attack, now),
		findTimeIssues: (formValues, currentTime) =>
			findWindowIssues(formValues, original, currentTime),
		write: (writer, formValues) => saveAttackForm(writer, formValues, original),
	});
	const { control } = form;
	const { errors } = form.formState;
	const durationHint =
		[values.startAt, values.endAt].every(hasTimeOfDay) &&
		t('editor.duration', {
			duration: formatDuration(compareEventTimes(values.endAt, values.startAt)),
		});
	const shouldMoveEvents = resolveEventMove(values, original);

	function handleStartChange(startAt) {
		const shouldEndFollow = !isEndDateEdited && !values.isInProgress;
		setValues({ startAt, ...(shouldEndFollow && { endAt: followStartDate(values, startAt) }) });
	}

	function handleEndChange(endAt) {
		if (getLocalDate(endAt) !== getLocalDate(values.endAt)) setIsEndDateEdited(true);
		setValues({ endAt });
	}

	return (
		<Screen
			kind="sheet"
			title={t(attack.id ? 'editor.editTitle' : 'editor.pastTitle')}
			footer={<Button label={t('save')} onPress={submit} />}
		>
			<DateTimeField
				value={values.startAt}
				onChange={handleStartChange}
				label={t('fields.startAt')}
				error={errors.startAt?.message}
				issue={timeIssues.startAt}
			/>
			{!values.isInProgress && (
				<DateTimeField
					value={values.endAt}
					onChange={handleEndChange}
					hint={durationHint}
					label={t('fields.endAt')}
					error={errors.endAt?.message}
					issue={timeIssues.endAt}
				/>
			)}
			{(canBeInProgress || shouldMoveEvents !== null) && (
				<ListGroup>
					{canBeInProgress && (
						<BoundField
							as={SwitchRow}
							control={control}
							name="isInProgress"
							title={t('fields.stillGoing')}
						/>
					)}
					{shouldMoveEvents !== null && (
						<SwitchRow
							title={t('editor.moveEvents')}
							description={t('editor.moveEventsDescription')}
							value={shouldMoveEvents}
							onChange={(value) => setValues({ shouldMoveEvents: value })}
						/>
					)}
				</ListGroup>
			)}
			{!attack.id && (
				<BoundField
					as={PainLevelField}
					control={control}
					name="painLevel"
					label={t('editor.peakQuestion')}
				/>
			)}
			<ChipSections values={values} onChange={(field, chips) => setValues({ [field]: chips })} />
			<BoundField as={DisabilityField} control={control} name="disabilityLevel" />
			<BoundField
				control={control}
				name="helpedNote"
				label={t('fields.helpedNote')}
				placeholder={t('fields.helpedNotePlaceholder')}
				multiline
			/>
			<BoundField control={control} name="note" label={t('fields.note')} multiline />
		</Screen>
	);
}
