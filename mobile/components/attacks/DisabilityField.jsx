import { DISABILITY_LEVELS } from '@fernshade/core/records';
import { useTranslation } from 'react-i18next';
import Field from '@/components/ui/Field';
import SegmentedControl from '@/components/ui/SegmentedControl';

/** Choosing the selected answer again clears it. */
export default function DisabilityField({ value, onChange }) {
	const { t } = useTranslation('attacks');
	return (
		<Field label={t('fields.disabilityQuestion')}>
			<SegmentedControl
				label={t('fields.disabilityQuestion')}
				options={DISABILITY_LEVELS.map((level) => ({
					value: level,
					label: t(`catalog:disability.${level}`),
				}))}
				value={value}
				onChange={(level) => onChange(level === value ? null : level)}
			/>
		</Field>
	);
}
