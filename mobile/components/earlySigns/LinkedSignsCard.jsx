import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import EarlySignList from './EarlySignList';

export default function LinkedSignsCard({ earlySigns }) {
	const { t } = useTranslation('earlySigns');
	const { formatDuration } = useFormatters();
	const describeSign = ({ leadTimeMs }) => t('linked', { duration: formatDuration(leadTimeMs) });
	return <EarlySignList signs={earlySigns} icon={Link} describeSign={describeSign} />;
}
