import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';

/** A label with its `count`, or with a short `value` in words. */
export default function CountRow({ label, count, value }) {
	const { t } = useTranslation('transfer');
	const { isStacked } = useTheme();
	const valueText = value ?? t('number', { value: count });
	return (
		<View
			accessible
			role="group"
			aria-label={`${label}: ${valueText}`}
			className={isStacked ? 'flex-col' : 'flex-row items-center justify-between gap-3'}
		>
			<Text tone={isStacked ? 'muted' : 'default'} className="shrink">
				{label}
			</Text>
			<Text weight="semibold">{valueText}</Text>
		</View>
	);
}
