import { BUILT_IN_CHIPS } from '@fernshade/core/catalogs';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import ChipPicker from './ChipPicker';

function ChipSection({ field, value, onChange }) {
	const { t } = useTranslation('attacks');
	const { formatChips } = useFormatters();
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<ListRow
				title={t(`fields.${field}`)}
				value={!isOpen && (formatChips(value) || t('chips.noneSelected'))}
				trailingIcon={isOpen ? ChevronUp : ChevronDown}
				aria-expanded={isOpen}
				onPress={() => setIsOpen(!isOpen)}
			/>
			{isOpen && (
				<View className="px-3 pb-3">
					<ChipPicker field={field} value={value} onChange={onChange} />
				</View>
			)}
		</>
	);
}

/** An attack's symptoms, triggers and warning signs. It reports `onChange(field, chips)`. */
export default function ChipSections({ values, onChange }) {
	return (
		<ListGroup>
			{Object.keys(BUILT_IN_CHIPS).map((field) => (
				<ChipSection
					key={field}
					field={field}
					value={values[field]}
					onChange={(chips) => onChange(field, chips)}
				/>
			))}
		</ListGroup>
	);
}
