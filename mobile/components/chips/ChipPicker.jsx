import { BUILT_IN_CHIPS, getNameKey } from '@fernshade/core/catalogs';
import { removeDuplicates } from '@fernshade/core/collections';
import { MAX_CHIP_COUNT } from '@fernshade/core/schemas';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '@/components/ui/Chip';
import ChipGroup from '@/components/ui/ChipGroup';
import QueryBoundary from '@/components/ui/QueryBoundary';
import { listUsedChips } from '@/database/chipRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import CustomChipSheet from './CustomChipSheet';

function ChipOptions({ field, usedChips, label, error, value, onChange }) {
	const { t } = useTranslation('attacks');
	const { formatChip } = useFormatters();
	// The order is fixed while the picker is open, so that no chip moves under the thumb.
	const [options, setOptions] = useState([...usedChips, ...BUILT_IN_CHIPS[field], ...value]);
	const [isAdding, setIsAdding] = useState(false);
	const selectedKeys = value.map(getNameKey);
	const isFull = value.length >= MAX_CHIP_COUNT;

	function setSelected(chip, isSelected) {
		const otherChips = value.filter((_, index) => selectedKeys[index] !== getNameKey(chip));
		onChange(isSelected && otherChips.length < MAX_CHIP_COUNT ? [...otherChips, chip] : otherChips);
	}

	function addCustomChip(chip) {
		setOptions([...options, chip]);
		setSelected(chip, true);
	}

	return (
		<ChipGroup
			label={label}
			aria-label={label ?? t(`fields.${field}`)}
			error={isFull ? t('chips.limitReached', { maximum: MAX_CHIP_COUNT }) : error}
		>
			{removeDuplicates([...options, ...value], getNameKey).map((chip) => {
				const isSelected = selectedKeys.includes(getNameKey(chip));
				return (
					<Chip
						key={chip}
						label={formatChip(chip)}
						isSelected={isSelected}
						onPress={() => setSelected(chip, !isSelected)}
					/>
				);
			})}
			<Chip icon={Plus} label={t('chips.addOwn')} onPress={() => setIsAdding(true)} />
			{isAdding && (
				<CustomChipSheet field={field} onAdd={addCustomChip} onClose={() => setIsAdding(false)} />
			)}
		</ChipGroup>
	);
}

/** Selects the chips of a `field` (`symptoms`, `triggers`, `warningSigns`), the most used first. */
export default function ChipPicker(props) {
	const query = useTrackingQuery(listUsedChips, { field: props.field });
	return (
		<QueryBoundary query={query}>
			{(usedChips) => <ChipOptions usedChips={usedChips} {...props} />}
		</QueryBoundary>
	);
}
