import { useTranslation } from 'react-i18next';
import BoundField from '@/components/ui/BoundField';

export default function DisplayNameField(props) {
	const { t } = useTranslation('settings');
	return (
		<BoundField
			name="displayName"
			label={t('displayName.title')}
			hint={t('displayName.hint')}
			autoCapitalize="words"
			autoComplete="off"
			autoCorrect={false}
			enterKeyHint="done"
			{...props}
		/>
	);
}
