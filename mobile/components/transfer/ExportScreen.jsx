import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '@/components/account/useSyncStatus';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import QueryBoundary from '@/components/ui/QueryBoundary';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { countRecordsByType } from '@/database/trackingLogRepository';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import CountRow from './CountRow';
import FormatField from './FormatField';
import { isLogDownloading } from './isLogDownloading';
import RecordCounts from './RecordCounts';
import TransferProgress from './TransferProgress';
import { useExport } from './useExport';

export default function ExportScreen() {
	const { t } = useTranslation('transfer');
	const [format, setFormat] = useState('csv');
	const { progress, wasAccountMissing, startExport, cancelExport } = useExport();
	const countsQuery = useTrackingQuery(countRecordsByType);
	const isOnline = useIsOnline();
	const isLogIncomplete = useSyncStatus(isLogDownloading);
	const isJson = format === 'json';
	const lacksAccount = !isOnline || wasAccountMissing;
	const accountNoticeKey = isOnline ? 'export.unreachable' : 'export.offline';

	return (
		<Screen
			title={t('export.title')}
			footer={
				<>
					{progress && <TransferProgress progress={progress} onCancel={cancelExport} />}
					<Button
						icon={Share}
						label={t(`export.${format}.action`)}
						isBusy={progress !== null}
						onPress={() => startExport(format)}
					/>
				</>
			}
		>
			<FormatField value={format} onChange={setFormat} disabled={progress !== null} />
			{isLogIncomplete && (
				<Banner
					icon={CloudDownload}
					title={t('export.incomplete.title')}
					description={t('export.incomplete.description')}
				/>
			)}
			{isJson && lacksAccount && (
				<Banner
					icon={CloudOff}
					title={t(`${accountNoticeKey}.title`)}
					description={t(`${accountNoticeKey}.description`)}
				/>
			)}
			<QueryBoundary query={countsQuery}>
				{(typeCounts) => (
					<Card title={t('export.contents')}>
						<RecordCounts typeCounts={typeCounts} emptyText={t('export.emptyLog')} />
						{isJson && !lacksAccount && (
							<CountRow label={t('export.account')} value={t('export.included')} />
						)}
					</Card>
				)}
			</QueryBoundary>
			<Text variant="secondary" tone="muted">
				{t('export.privacy')}
			</Text>
		</Screen>
	);
}
