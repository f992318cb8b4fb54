import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Field from '@/components/ui/Field';
import ListGroup from '@/components/ui/ListGroup';
import PickerButton from '@/components/ui/PickerButton';
import RadioRow from '@/components/ui/RadioRow';
import Sheet from '@/components/ui/Sheet';
import { describeDrugClass, DRUG_CLASSES, getExampleName } from './medicationLabels';

export default function DrugClassField({ value, onChange }) {
	const { t } = useTranslation('medications');
	const [isOpen, setIsOpen] = useState(false);
	const label = t('drugClass.label');

	function selectClass(drugClass) {
		setIsOpen(false);
		onChange(drugClass);
	}

	const renderOption = (drugClass) => (
		<RadioRow
			key={String(drugClass)}
			title={describeDrugClass(drugClass)}
			titleWeight="medium"
			description={drugClass && t('drugClass.example', { name: getExampleName(drugClass) })}
			isSelected={drugClass === value}
			onPress={() => selectClass(drugClass)}
		/>
	);

	return (
		<Field label={label}>
			<PickerButton
				fieldLabel={label}
				label={describeDrugClass(value)}
				trailingIcon={ChevronDown}
				className="justify-between"
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<Sheet title={label} onClose={() => setIsOpen(false)}>
					<View role="radiogroup" aria-label={label}>
						<ListGroup>{[null, ...DRUG_CLASSES].map(renderOption)}</ListGroup>
					</View>
				</Sheet>
			)}
		</Field>
	);
}
