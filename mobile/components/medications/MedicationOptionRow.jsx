import { findCatalogMedication, hasSameName } from '@fernshade/core/catalogs';
import { compareEventTimes } from '@fernshade/core/time';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useGetNow } from '@/hooks/useGetNow';
import { describeDrugClass, joinDetails } from './medicationLabels';

/** A medication to pick, with when it was last taken, or else its generic name or class. */
export default function MedicationOptionRow({ medication, onSelect }) {
	const { t } = useTranslation('medications');
	const { formatElapsed, formatMedication } = useFormatters();
	const { isStacked } = useTheme();
	const getNow = useGetNow();
	const { name, drugClass, isAcute, lastTakenAt } = medication;

	function describeMedication() {
		if (lastTakenAt)
			return t('search.lastTaken', {
				elapsed: formatElapsed(compareEventTimes(getNow(), lastTakenAt)),
			});
		const catalogEntry = findCatalogMedication(name);
		if (catalogEntry && !hasSameName(catalogEntry, medication)) return catalogEntry.name;
		return drugClass && describeDrugClass(drugClass);
	}

	return (
		<ListRow
			title={formatMedication(medication)}
			titleWeight="medium"
			description={joinDetails(isAcute === false && t('use.preventive'), describeMedication())}
			trailingIcon={isStacked ? null : Plus}
			onPress={() => onSelect(medication)}
		/>
	);
}
