import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '@/components/ui/Chip';
import ChipGroup from '@/components/ui/ChipGroup';
import Field from '@/components/ui/Field';
import PickerButton from '@/components/ui/PickerButton';
import Sheet from '@/components/ui/Sheet';
import { describeDrugClass, DRUG_CLASSES } from './medicationLabels';

export default function DrugClassField({ value, onChange }) {
	const { t } = useTranslation('medications');
	const [isOpen, setIsOpen] = useState(false);
	const label = t('drugClass.label');

	function selectClass(drugClass) {
		setIsOpen(false);
		onChange(drugClass);
	}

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
					<ChipGroup role="radiogroup" aria-label={label}>
						{[...DRUG_CLASSES, null].map((drugClass) => (
							<Chip
								key={String(drugClass)}
								role="radio"
								label={describeDrugClass(drugClass)}
								isSelected={drugClass === value}
								onPress={() => selectClass(drugClass)}
							/>
						))}
					</ChipGroup>
				</Sheet>
			)}
		</Field>
	);
}
