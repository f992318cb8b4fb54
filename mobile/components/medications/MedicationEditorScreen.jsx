import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BoundField from '@/components/ui/BoundField';
import Button from '@/components/ui/Button';
import DateField from '@/components/ui/DateField';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import { saveMedication } from '@/database/medicationWrites';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRemoveRecord } from '@/hooks/useRemoveRecord';
import DrugClassField from './DrugClassField';
import { EMPTY_MEDICATION, medicationFormSchema } from './medicationForm';
import MedicationNameField from './MedicationNameField';
import MedicationUseField from './MedicationUseField';
import StrengthField from './StrengthField';
import { useCatalogPresets } from './useCatalogPresets';
import { useDoseCorrection } from './useDoseCorrection';

/** Edits a list entry, or adds one when `medication` is null. */
export default function MedicationEditorScreen({ medication, otherEntries, unlistedMedications }) {
	const { t } = useTranslation('medications');
	const [isSaving, setIsSaving] = useState(false);
	const confirmAndRemove = useRemoveRecord();
	const { form, values, setValues, submit, close } = useRecordForm({
		schema: medicationFormSchema,
		defaultValues: medication ?? EMPTY_MEDICATION,
		confirmValues: useDoseCorrection(medication),
		write: saveMedication,
		getUndoMessage: ({ correction }) =>
			correction && t('correction.done', { count: correction.doseIds.length }),
	});
	const { control } = form;
	const { setName, selectMedication, overridePreset } = useCatalogPresets(setValues, medication);

	async function handleSave() {
		setIsSaving(true);
		await submit();
		setIsSaving(false);
	}

	async function handleRemove() {
		const { id, name } = medication;
		const isRemoved = await confirmAndRemove(id, {
			title: t('editor.removeTitle', { name }),
			description: t('editor.removeDescription'),
			confirmLabel: t('editor.removeConfirm'),
			undoMessage: t('editor.removed', { name }),
		});
		if (isRemoved) close();
	}

	const renderDateField = (name, hint) => (
		<BoundField
			as={DateField}
			control={control}
			name={name}
			label={t(`editor.${name}`)}
			hint={hint}
			allowsFuture
			isClearable
		/>
	);

	return (
		<Screen
			kind="sheet"
			title={t(medication ? 'editor.editTitle' : 'list.add')}
			headerAccessory={
				medication && <IconButton icon={Trash} label={t('editor.remove')} onPress={handleRemove} />
			}
			footer={<Button label={t('save')} isBusy={isSaving} onPress={handleSave} />}
		>
			<BoundField
				as={MedicationNameField}
				control={control}
				name="name"
				autoFocus={!medication}
				otherEntries={otherEntries}
				unlistedMedications={unlistedMedications}
				onChange={setName}
				onSelect={selectMedication}
			/>
			<BoundField as={StrengthField} control={control} name="strength" />
			<BoundField
				as={MedicationUseField}
				control={control}
				name="isAcute"
				medicationName={values.name}
				onChange={(isAcute) => overridePreset('isAcute', isAcute)}
			/>
			<DrugClassField
				value={values.drugClass}
				onChange={(drugClass) => overridePreset('drugClass', drugClass)}
			/>
			{values.isAcute === false && (
				<>
					{renderDateField('startDate')}
					{renderDateField('endDate', t('editor.endDateHint'))}
				</>
			)}
		</Screen>
	);
}
