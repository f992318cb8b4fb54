import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import IconButton from '@/components/ui/IconButton';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';

export default function MigraineModeButton() {
	const { t } = useTranslation('home');
	const { migraineMode } = useProfile();
	const updateProfile = useUpdateProfile();
	return (
		<IconButton
			role="switch"
			aria-checked={migraineMode}
			icon={Moon}
			label={t('migraineMode')}
			variant={migraineMode ? 'selected' : 'filled'}
			onPress={() => updateProfile({ migraineMode: !migraineMode })}
		/>
	);
}
