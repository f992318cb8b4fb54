import {
	createMedicationDraft,
	getMedicationKey,
	hasSameName,
	searchMedications,
} from '@fernshade/core/catalogs';
import { removeDuplicates } from '@fernshade/core/collections';
import { nameSchema } from '@fernshade/core/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { findInputError } from '@/lib/describeIssue';
import { cn } from '@/lib/utils';
import MedicationNameInput from './MedicationNameInput';
import MedicationOptionRow from './MedicationOptionRow';

const MAX_RESULT_COUNT = 5;

/**
 * Lists the usual medications, and searches them and the catalog. `onSelect` receives a
 * `MedicationDraft`, whose `isAcute` may be null.
 */
export default function MedicationSearch({
	usualMedications,
	otherMedications,
	listTitle,
	onSelect,
}) {
	const { t } = useTranslation('medications');
	const { formatMedication } = useFormatters();
	const [query, setQuery] = useState('');
	const [hasBeenFocused, setHasBeenFocused] = useState(false);

	const typedMedication = createMedicationDraft(query);
	const hasQuery = typedMedication.name !== '';
	const error = hasQuery && findInputError(nameSchema, query);
	const results =
		hasQuery || usualMedications.length === 0
			? searchMedications(query, [...usualMedications, ...otherMedications]).slice(
					0,
					MAX_RESULT_COUNT,
				)
			: usualMedications;
	const isNewName = hasQuery && !results.some((result) => hasSameName(result, typedMedication));

	return (
		// The minimum height keeps the input still while the results below it change.
		<View className={cn('gap-2', hasBeenFocused && 'min-h-[440px]')}>
			<MedicationNameInput
				label={t('search.label')}
				value={query}
				error={error}
				onChange={setQuery}
				onFocus={() => setHasBeenFocused(true)}
			/>
			{!error && (
				<ListGroup title={listTitle}>
					{removeDuplicates(results, getMedicationKey).map((result) => (
						<MedicationOptionRow
							key={getMedicationKey(result)}
							medication={result}
							onSelect={onSelect}
						/>
					))}
					{isNewName && (
						<ListRow
							title={t('search.useTyped', { name: formatMedication(typedMedication) })}
							description={t('search.typedDescription')}
							tone="primary"
							titleWeight="medium"
							trailingIcon={null}
							onPress={() => onSelect(typedMedication)}
						/>
					)}
				</ListGroup>
			)}
		</View>
	);
}
