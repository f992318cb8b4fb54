import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import MissingRecordScreen from '@/components/ui/MissingRecordScreen';
import { loadAttackDetail } from '@/database/attackRepository';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';

/** Renders `as` with the detail of the route's attack, or a screen that says why there is none. */
export default function AttackLoader({ as: AttackScreen, kind }) {
	const { t } = useTranslation('attacks');
	const query = useTrackingQuery(loadAttackDetail, { attackId: useLocalSearchParams().id });
	if (query.data) return <AttackScreen key={query.data.attack.id} {...query.data} />;
	return (
		<MissingRecordScreen
			query={query}
			kind={kind}
			title={t('title')}
			missingTexts={{ title: t('missing.title'), description: t('missing.description') }}
		/>
	);
}
