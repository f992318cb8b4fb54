import { useTranslation } from 'react-i18next';
import TextField from '@/components/ui/TextField';

/** Autocorrection is off because it replaces drug names with dictionary words. */
export default function MedicationNameInput(props) {
	const { t } = useTranslation('medications');
	return (
		<TextField
			placeholder={t('search.placeholder')}
			autoComplete="off"
			autoCorrect={false}
			{...props}
		/>
	);
}
