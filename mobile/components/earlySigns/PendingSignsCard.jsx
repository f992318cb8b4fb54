import { compareEventTimes } from '@fernshade/core/time';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { loadPendingSigns } from '@/database/earlySignRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import EarlySignList from './EarlySignList';

export default function PendingSignsCard() {
	const { t } = useTranslation('earlySigns');
	const { formatElapsed } = useFormatters();
	const { signs = [], now } = useTrackingQuery(loadPendingSigns).data ?? {};
	const describeSign = ({ at }) =>
		t('pending', { elapsed: formatElapsed(compareEventTimes(now, at)) });
	return <EarlySignList signs={signs} icon={Sunrise} describeSign={describeSign} />;
}
