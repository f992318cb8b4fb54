import FailureScreen from '@/components/navigation/FailureScreen';
import RootNavigator from '@/components/navigation/RootNavigator';
import ThemeProvider from '@/components/ThemeProvider';
import { useSession } from '@/context/SessionContext';

export const unstable_settings = { anchor: '(tabs)' };

export const ErrorBoundary = FailureScreen;

export default function RootLayout() {
	const { isRestored, restoreError, restoreSession } = useSession();
	if (restoreError) return <FailureScreen retry={restoreSession} />;
	// The dark root background shows until the member's palette is known.
	if (!isRestored) return null;
	return (
		<ThemeProvider>
			<RootNavigator />
		</ThemeProvider>
	);
}
