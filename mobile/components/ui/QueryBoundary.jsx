import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '@/lib/describeError';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';

/** Renders `children(data)`, or the loading, offline or error state of a query that has no data. */
export default function QueryBoundary({ query, children }) {
	const { t } = useTranslation();
	if (query.data !== undefined) return children(query.data);
	if (query.isError)
		return <ErrorState description={describeError(query.error)} onRetry={query.refetch} />;
	if (query.isPaused)
		return (
			<EmptyState
				icon={WifiOff}
				title={t('notLoaded.title')}
				description={t('notLoaded.description')}
			/>
		);
	return (
		<View role="progressbar" aria-label={t('loading')} className="gap-2.5 opacity-60">
			<View className="h-20 rounded-xl bg-card" />
			<View className="h-36 rounded-xl bg-card" />
		</View>
	);
}
