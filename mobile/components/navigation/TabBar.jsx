import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Pressable from '@/components/ui/Pressable';
import Text from '@/components/ui/Text';
import { clearLastPress } from '@/stores/tapGuardStore';

export const TAB_ICONS = {
	index: House,
	history: CalendarDays,
	patterns: ChartColumn,
	community: MessagesSquare,
	more: LayoutGrid,
};

// React Native maps `tab` to no iOS trait, so VoiceOver would announce plain text.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

export default function TabBar({ state, navigation, bottomInset }) {
	const { t } = useTranslation();

	function selectTab(route, isSelected) {
		// The tab bar keeps its position, so the next tap on it is deliberate.
		clearLastPress();
		navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
		if (!isSelected) navigation.navigate(route.name);
	}

	return (
		<View
			role="tablist"
			className="flex-row border-t border-border bg-background px-1"
			style={{ paddingBottom: bottomInset }}
		>
			{state.routes.map((route, index) => {
				const isSelected = index === state.index;
				const tone = isSelected ? 'primary' : 'muted';
				return (
					<Pressable
						key={route.key}
						role={TAB_ROLE}
						aria-selected={isSelected}
						onPress={() => selectTab(route, isSelected)}
						className="h-[60px] min-w-[16%] grow items-center justify-center gap-0.5 active:opacity-70"
					>
						<Icon
							as={TAB_ICONS[route.name]}
							tone={tone}
							size={24}
							strokeWidth={isSelected ? 2 : 1.5}
							isFixedSize
						/>
						<Text variant="caption" tone={tone} weight="medium" maxScale={1.15}>
							{t(`tabs.${route.name}`)}
						</Text>
					</Pressable>
				);
			})}
		</View>
	);
}
