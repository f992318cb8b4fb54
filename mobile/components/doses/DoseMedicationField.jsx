import { getMedicationKey, hasSameName } from '@fernshade/core/catalogs';
import { removeDuplicates } from '@fernshade/core/collections';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@/components/medications/medicationLabels';
import MedicationSearch from '@/components/medications/MedicationSearch';
import Chip from '@/components/ui/Chip';
import ChipGroup from '@/components/ui/ChipGroup';
import Sheet from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/useFormatters';

/** Chooses a dose's `medication` among the usual ones, or by search. */
export default function DoseMedicationField({
	medication,
	usualMedications,
	otherMedications,
	error,
	onSelect,
}) {
	const { t } = useTranslation('medications');
	const { formatMedication } = useFormatters();
	const [isOpen, setIsOpen] = useState(false);
	const [initialMedication] = useState(medication);
	const options = removeDuplicates(
		[...usualMedications, initialMedication, medication].filter(({ name }) => name !== ''),
		getMedicationKey,
	);

	function getLabel(option) {
		const isListedBothWays = options.some((other) => other.isAcute && hasSameName(other, option));
		return joinDetails(
			formatMedication(option),
			option.isAcute === false && isListedBothWays && t('use.preventive'),
		);
	}

	function selectSearchResult(result) {
		setIsOpen(false);
		onSelect(result);
	}

	return (
		<ChipGroup label={t('medication')} error={error}>
			{options.map((option) => (
				<Chip
					key={getMedicationKey(option)}
					role="radio"
					label={getLabel(option)}
					isSelected={getMedicationKey(option) === getMedicationKey(medication)}
					onPress={() => onSelect(option)}
				/>
			))}
			<Chip icon={Search} label={t('search.label')} onPress={() => setIsOpen(true)} />
			{isOpen && (
				<Sheet title={t('medication')} onClose={() => setIsOpen(false)}>
					<MedicationSearch
						usualMedications={usualMedications}
						otherMedications={otherMedications}
						onSelect={selectSearchResult}
					/>
				</Sheet>
			)}
		</ChipGroup>
	);
}
