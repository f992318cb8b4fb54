import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { cn } from '@/lib/utils';
import { useNotificationPermission } from './useNotificationPermission';

/** Says how to allow notifications, while they are not allowed. `feature` is `replies` or `checkIns`. */
export default function PermissionNotice({ feature, className }) {
	const { t } = useTranslation('inbox');
	const { notifications } = useServices();
	const { status, requestPermission } = useNotificationPermission();
	if (status === null || status === 'granted') return null;
	return (
		<View role="status" aria-live="polite" className={cn('items-start px-4 pb-1', className)}>
			<Text variant="secondary" className="max-w-full">
				{t(`permission.${status}.${feature}`)}
			</Text>
			<Button
				variant="link"
				size="small"
				label={t(`permission.${status}.action`)}
				onPress={status === 'denied' ? notifications.openSettings : requestPermission}
			/>
		</View>
	);
}
