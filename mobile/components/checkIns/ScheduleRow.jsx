import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Pressable from '@/components/ui/Pressable';
import SwitchIndicator from '@/components/ui/SwitchIndicator';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { formatWeekdays } from './weekdays';

export default function ScheduleRow({ schedule: { timeLocal, days, enabled }, onEdit, onToggle }) {
	const { t } = useTranslation('checkIns');
	const { isLeftHanded, isStacked } = useTheme();
	const formatters = useFormatters();
	const labels = {
		time: formatters.formatWallClock(timeLocal),
		days: formatWeekdays(days, formatters),
	};
	return (
		<View className={isLeftHanded ? 'flex-row-reverse' : 'flex-row'}>
			<Pressable
				role="button"
				aria-label={t('list.edit', labels)}
				onPress={onEdit}
				className="flex-1 py-3 pl-4 active:opacity-70"
			>
				<View className="flex-row items-center gap-2">
					<Text variant="title" tone={enabled ? 'default' : 'muted'} className="shrink">
						{labels.time}
					</Text>
					{!isStacked && <Icon as={Pencil} tone="muted" size={14} />}
				</View>
				<Text variant="secondary" tone="muted">
					{labels.days}
				</Text>
			</Pressable>
			<Pressable
				role="switch"
				aria-checked={enabled}
				aria-label={t('list.switch', labels)}
				onPress={onToggle}
				className="justify-center px-4 active:opacity-70"
			>
				<SwitchIndicator value={enabled} />
			</Pressable>
		</View>
	);
}
