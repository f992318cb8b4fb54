import { isUsedBothWays } from '@fernshade/core/catalogs';
import { useTranslation } from 'react-i18next';
import Field from '@/components/ui/Field';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { getUseKey } from './medicationLabels';

function getHintKey(isAcute, medicationName) {
	if (isAcute !== null) return getUseKey(isAcute);
	return isUsedBothWays(medicationName) ? 'bothWays' : 'unset';
}

/** Chooses `isAcute`, and says what the choice means for the count. */
export default function MedicationUseField({ medicationName = '', value, error, onChange }) {
	const { t } = useTranslation('medications');
	const options = [true, false].map((isAcute) => ({
		value: isAcute,
		label: t(`use.${getUseKey(isAcute)}`),
	}));
	return (
		<Field
			label={t('use.label')}
			hint={t(`use.hints.${getHintKey(value, medicationName)}`)}
			error={error}
		>
			<SegmentedControl
				label={t('use.label')}
				options={options}
				value={value}
				onChange={onChange}
			/>
		</Field>
	);
}
