import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import QueryBoundary from '@/components/ui/QueryBoundary';
import Screen from '@/components/ui/Screen';
import { loadAttackDetail } from '@/database/attackRepository';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';

/** Renders `as` with the detail of the route's attack, or a screen that says why there is none. */
export default function AttackLoader({ as: AttackScreen, kind }) {
	const { t } = useTranslation('attacks');
	const query = useTrackingQuery(loadAttackDetail, { attackId: useLocalSearchParams().id });
	if (query.data) return <AttackScreen key={query.data.attack.id} {...query.data} />;
	return (
		<Screen kind={kind} title={t('title')}>
			<QueryBoundary query={query}>
				{() => (
					<EmptyState
						icon={SearchX}
						title={t('missing.title')}
						description={t('missing.description')}
					/>
				)}
			</QueryBoundary>
		</Screen>
	);
}
