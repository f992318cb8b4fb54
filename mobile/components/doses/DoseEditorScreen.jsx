import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import MedicationUseField from '@/components/medications/MedicationUseField';
import StrengthField from '@/components/medications/StrengthField';
import BoundField from '@/components/ui/BoundField';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import { saveDose } from '@/database/doseWrites';
import { pickDrugFields } from '@/database/medicationRepository';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRemoveRecord } from '@/hooks/useRemoveRecord';
import { doseFormSchema, findDoseTimeIssue, getNewDoseValues } from './doseForm';
import DoseMedicationField from './DoseMedicationField';
import DoseTimeField from './DoseTimeField';
import DoseTimeShortcuts from './DoseTimeShortcuts';
import HelpedControl from './HelpedControl';

/** Edits `dose`, or adds one: to `attack`, on `date`, or at any time. */
export default function DoseEditorScreen({ dose, attack, date, now, ...medicationOptions }) {
	const { t } = useTranslation('medications');
	const confirmAndRemove = useRemoveRecord();
	const defaultValues = dose ?? getNewDoseValues({ attack, date, now });
	const { form, values, timeIssues, setValues, submit, close } = useRecordForm({
		schema: doseFormSchema,
		defaultValues,
		findTimeIssues: ({ takenAt }, currentTime) => ({
			takenAt: findDoseTimeIssue(takenAt, { dose, attack, now: currentTime }),
		}),
		write: (writer, fields) => saveDose(writer, fields, dose),
	});
	const { control } = form;

	async function handleDelete() {
		const isRemoved = await confirmAndRemove(dose.id, {
			title: t('dose.deleteTitle'),
			description: t('dose.deleteDescription'),
			undoMessage: t('dose.deleted'),
		});
		if (isRemoved) close();
	}

	return (
		<Screen
			kind="sheet"
			title={t(dose ? 'dose.edit' : 'dose.add')}
			headerAccessory={
				dose && <IconButton icon={Trash} label={t('dose.delete')} onPress={handleDelete} />
			}
			footer={<Button label={t('save')} onPress={submit} />}
		>
			<BoundField
				as={DoseTimeField}
				control={control}
				name="takenAt"
				attackId={values.attackId}
				storedValue={dose?.takenAt}
				issue={timeIssues.takenAt}
			/>
			{defaultValues.takenAt === now && (
				<BoundField as={DoseTimeShortcuts} control={control} name="takenAt" now={now} />
			)}
			<BoundField
				as={DoseMedicationField}
				control={control}
				name="name"
				medication={values}
				onSelect={(medication) => setValues(pickDrugFields(medication))}
				{...medicationOptions}
			/>
			{values.name !== '' && (
				<>
					<Field label={t('rating.helped')}>
						<BoundField
							as={HelpedControl}
							control={control}
							name="helped"
							label={t('rating.helped')}
						/>
					</Field>
					<BoundField as={MedicationUseField} control={control} name="isAcute" />
					<BoundField as={StrengthField} control={control} name="strength" />
				</>
			)}
		</Screen>
	);
}
