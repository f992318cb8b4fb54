import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import DownloadProgress from './DownloadProgress';
import { useSyncStatus } from './useSyncStatus';

function FirstDownloadCard() {
	const { t } = useTranslation('account');
	const { downloadProgress, lastError } = useSyncStatus();
	const isPaused = lastError !== null && downloadProgress === null;
	return (
		<Card contentClassName="gap-2">
			<Text role="heading" aria-level={2} variant="heading">
				{t(isPaused ? 'download.pausedTitle' : 'download.title')}
			</Text>
			<Text variant="secondary" tone="muted">
				{t(isPaused ? 'download.pausedDescription' : 'download.description')}
			</Text>
			{downloadProgress && <DownloadProgress {...downloadProgress} />}
		</Card>
	);
}

/** Shows the progress of a new device's first download, and `children` once the log is complete. */
export default function FirstDownloadGate({ children }) {
	const hasCompletedFirstPull = useSyncStatus((status) => status.hasCompletedFirstPull);
	if (hasCompletedFirstPull === null) return null;
	return hasCompletedFirstPull ? children : <FirstDownloadCard />;
}
