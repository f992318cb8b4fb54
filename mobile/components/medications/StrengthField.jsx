import { useTranslation } from 'react-i18next';
import TextField from '@/components/ui/TextField';

export default function StrengthField(props) {
	const { t } = useTranslation('medications');
	return (
		<TextField
			label={t('strength.label')}
			placeholder={t('strength.placeholder')}
			autoCapitalize="none"
			autoCorrect={false}
			{...props}
		/>
	);
}
