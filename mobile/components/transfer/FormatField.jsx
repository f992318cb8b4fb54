import Archive from 'lucide-react-native/icons/archive';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ListGroup from '@/components/ui/ListGroup';
import RadioRow from '@/components/ui/RadioRow';

const FORMAT_ICONS = { csv: Table, json: Archive };

export default function FormatField({ value, onChange, disabled }) {
	const { t } = useTranslation('transfer');
	return (
		<View role="radiogroup" aria-label={t('export.format')}>
			<ListGroup>
				{Object.entries(FORMAT_ICONS).map(([format, icon]) => (
					<RadioRow
						key={format}
						icon={icon}
						title={t(`export.${format}.title`)}
						titleWeight="semibold"
						description={t(`export.${format}.description`)}
						isSelected={format === value}
						disabled={disabled}
						onPress={() => onChange(format)}
					/>
				))}
			</ListGroup>
		</View>
	);
}
