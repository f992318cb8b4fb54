import { Tabs } from 'expo-router/js-tabs';
import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import AccountGate from './AccountGate';
import TabBar, { TAB_ICONS } from './TabBar';

export default function TabsLayout() {
	const insets = useSafeAreaInsets();
	// The tab bar takes the bottom inset, so the screens above it have none.
	const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
	return (
		<AccountGate>
			<SafeAreaInsetsContext value={screenInsets}>
				<Tabs
					screenOptions={{ headerShown: false }}
					tabBar={(props) => <TabBar {...props} bottomInset={insets.bottom} />}
				>
					{Object.keys(TAB_ICONS).map((name) => (
						<Tabs.Screen key={name} name={name} />
					))}
				</Tabs>
			</SafeAreaInsetsContext>
		</AccountGate>
	);
}
