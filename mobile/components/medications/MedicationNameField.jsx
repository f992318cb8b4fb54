import { getDrugKey, hasSameName, searchMedications } from '@fernshade/core/catalogs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import Button from '@/components/ui/Button';
import ListGroup from '@/components/ui/ListGroup';
import { startTapGuard } from '@/stores/tapGuardStore';
import MedicationNameInput from './MedicationNameInput';
import MedicationOptionRow from './MedicationOptionRow';

const MAX_SUGGESTION_COUNT = 4;

/** A name with suggestions. It points out when `otherEntries` already has the name or the drug. */
export default function MedicationNameField({
	otherEntries,
	unlistedMedications,
	value,
	onChange,
	onSelect,
	...props
}) {
	const { t } = useTranslation('medications');
	const [settledName, setSettledName] = useState(value || null);
	const typedMedication = { name: value };

	const matches = value.trim()
		? searchMedications(value, unlistedMedications)
		: unlistedMedications;
	const isSettled =
		value === settledName || matches.every((match) => hasSameName(match, typedMedication));
	const sameNameEntry = otherEntries.find((entry) => hasSameName(entry, typedMedication));
	const sameDrugEntry =
		!sameNameEntry && otherEntries.find(({ name }) => getDrugKey(name) === getDrugKey(value));
	const hint =
		(sameNameEntry && t('editor.sameName', { name: sameNameEntry.name })) ||
		(sameDrugEntry && t('editor.sameDrug', { name: sameDrugEntry.name }));

	function selectMedication(medication) {
		Keyboard.dismiss();
		startTapGuard();
		setSettledName(medication.name);
		onSelect(medication);
	}

	function adoptListedName() {
		setSettledName(sameDrugEntry.name);
		onChange(sameDrugEntry.name);
	}

	return (
		<View className="gap-2">
			<MedicationNameInput
				label={t('editor.name')}
				hint={hint}
				value={value}
				onChange={onChange}
				{...props}
			/>
			{sameDrugEntry && (
				<Button
					variant="link"
					size="small"
					label={t('editor.useName', { name: sameDrugEntry.name })}
					onPress={adoptListedName}
					className="self-start"
				/>
			)}
			{!isSettled && (
				<ListGroup>
					{matches.slice(0, MAX_SUGGESTION_COUNT).map((match) => (
						<MedicationOptionRow key={match.name} medication={match} onSelect={selectMedication} />
					))}
				</ListGroup>
			)}
		</View>
	);
}
