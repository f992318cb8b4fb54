import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/context/SessionContext';
import { pendingRouteStore } from '@/notifications/registerNotificationHandlers';

/** Opens the route of a pressed notification. A press while signed out opens nothing. */
export function useNotificationNavigation() {
	const account = useAccount();
	const href = useStore(pendingRouteStore, (state) => state.href);
	useEffect(() => {
		if (!href) return;
		pendingRouteStore.setState({ href: null });
		if (account) router.navigate(href);
	}, [account, href]);
}
