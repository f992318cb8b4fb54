import { toEventTime } from '@fernshade/core/time';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconBadge from '@/components/ui/IconBadge';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useGetNow } from '@/hooks/useGetNow';
import { useIsOnline } from '@/hooks/useIsOnline';
import DownloadProgress from './DownloadProgress';
import { useSyncStatus } from './useSyncStatus';

const STATE_BADGES = {
	offline: { icon: WifiOff, tone: 'muted' },
	unreachable: { icon: WifiOff, tone: 'muted' },
	failed: { icon: CircleAlert, tone: 'muted' },
	rejected: { icon: CircleAlert, tone: 'muted' },
	syncing: { icon: RefreshCw },
	synced: { icon: CloudCheck },
};

// A run that transfers nothing keeps the state, so the card does not flicker at each check.
function getSyncState(status, isOnline) {
	if (!isOnline) return 'offline';
	if (status.downloadProgress) return 'syncing';
	if (status.lastError) return status.lastError.code === 'unreachable' ? 'unreachable' : 'failed';
	if (status.pendingCount > 0 || status.lastSyncedMs === null) return 'syncing';
	return status.rejectedCount > 0 ? 'rejected' : 'synced';
}

export default function SyncStatusCard() {
	const { t } = useTranslation('account');
	const { isStacked } = useTheme();
	const { formatDay, formatTime } = useFormatters();
	const getNow = useGetNow();
	const status = useSyncStatus();
	const state = getSyncState(status, useIsOnline());

	function formatLastSync() {
		if (status.lastSyncedMs === null) return t('sync.never');
		const syncedAt = toEventTime(status.lastSyncedMs);
		return t('sync.dayAndTime', { day: formatDay(syncedAt, getNow()), time: formatTime(syncedAt) });
	}

	return (
		<ListGroup>
			<ListRow
				role="status"
				aria-live="polite"
				leading={!isStacked && <IconBadge {...STATE_BADGES[state]} />}
				title={t(`sync.states.${state}.title`)}
				titleWeight="semibold"
				description={t(`sync.states.${state}.description`)}
				className="py-3.5"
			/>
			{status.downloadProgress && (
				<View className="px-4 pb-3 pt-4">
					<DownloadProgress {...status.downloadProgress} />
				</View>
			)}
			<ListRow title={t('sync.lastSynced')} value={formatLastSync()} />
			<ListRow
				title={t('sync.pending')}
				value={t('sync.pendingCount', { count: status.pendingCount })}
			/>
		</ListGroup>
	);
}
