import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EarlySignScreen from '@/components/earlySigns/EarlySignScreen';
import EditorLoader from '@/components/ui/EditorLoader';
import { loadEarlySign } from '@/database/earlySignRepository';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';

function EarlySignLoader({ signId }) {
	const { t } = useTranslation('earlySigns');
	const query = useTrackingQuery(loadEarlySign, { signId });
	return (
		<EditorLoader
			query={query}
			title={t('title')}
			missingTexts={t('missing', { returnObjects: true })}
		>
			{(initialSign) => <EarlySignScreen sign={query.data ?? initialSign} />}
		</EditorLoader>
	);
}

export default function EarlySignRoute() {
	const { id, date } = useLocalSearchParams();
	return id ? <EarlySignLoader key={id} signId={id} /> : <EarlySignScreen date={date} />;
}
