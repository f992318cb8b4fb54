import Archive from 'lucide-react-native/icons/archive';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/ui/Icon';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';

const FORMAT_ICONS = { csv: Table, json: Archive };

export default function FormatField({ value, onChange, disabled }) {
	const { t } = useTranslation('transfer');
	return (
		<View role="radiogroup" aria-label={t('export.format')}>
			<ListGroup>
				{Object.entries(FORMAT_ICONS).map(([format, icon]) => {
					const isSelected = format === value;
					return (
						<ListRow
							key={format}
							role="radio"
							aria-checked={isSelected}
							disabled={disabled}
							icon={icon}
							title={t(`export.${format}.title`)}
							titleWeight="semibold"
							description={t(`export.${format}.description`)}
							control={
								<Icon
									as={isSelected ? CircleCheck : Circle}
									tone={isSelected ? 'primary' : 'muted'}
									size={24}
								/>
							}
							onPress={() => onChange(format)}
						/>
					);
				})}
			</ListGroup>
		</View>
	);
}
