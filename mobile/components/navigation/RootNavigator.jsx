import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useState } from 'react';
import { useNotificationNavigation } from '@/components/inbox/useNotificationNavigation';
import { useAccount, useSession } from '@/context/SessionContext';
import { createQueryClient } from '@/lib/queryClient';
import OverlayProvider from './OverlayProvider';
import StackLayout from './StackLayout';

export default function RootNavigator() {
	const account = useAccount();
	const isOnboarded = useSession((session) => session.displayProfile.onboardingCompleted);
	const [signedOutQueryClient] = useState(createQueryClient);
	useNotificationNavigation();
	return (
		<QueryClientProvider client={account?.queryClient ?? signedOutQueryClient}>
			<OverlayProvider>
				<StackLayout>
					<Stack.Protected guard={account !== null && isOnboarded}>
						<Stack.Screen name="(tabs)" />
						<Stack.Screen name="(details)" />
						<Stack.Screen name="(sheets)" />
					</Stack.Protected>
					<Stack.Protected guard={account !== null && !isOnboarded}>
						<Stack.Screen name="onboarding" />
					</Stack.Protected>
					<Stack.Protected guard={account === null}>
						<Stack.Screen name="(auth)" />
					</Stack.Protected>
				</StackLayout>
			</OverlayProvider>
		</QueryClientProvider>
	);
}
