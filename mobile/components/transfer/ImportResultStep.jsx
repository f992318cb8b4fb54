import { getMonth } from '@fernshade/core/time';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import { confirmDeletion } from '@/stores/overlayStore';
import { showToast } from '@/stores/toastStore';
import ImportLayout from './ImportLayout';
import ImportReportList from './ImportReportList';
import RecordCounts from './RecordCounts';

export default function ImportResultStep({ step: { report, undo }, progress, undoImport }) {
	const { t } = useTranslation('transfer');
	const { changeCount, dateSpan, typeCounts } = report;
	const isBusy = progress !== null;

	function openHistory() {
		router.dismissTo(dateSpan ? `/history?month=${getMonth(dateSpan.endDate)}` : '/history');
	}

	async function confirmUndo() {
		const isConfirmed = await confirmDeletion({
			title: t('undoImport.title'),
			description: t('undoImport.description'),
			confirmLabel: t('undoImport.confirm'),
		});
		if (isConfirmed && (await undoImport())) showToast({ message: t('undoImport.done') });
	}

	return (
		<ImportLayout
			isScrollable={false}
			announcement={t('result.title')}
			progress={progress}
			headerAccessory={
				undo && <Button variant="link" label={t('undo')} disabled={isBusy} onPress={confirmUndo} />
			}
			actions={<Button label={t('result.openHistory')} disabled={isBusy} onPress={openHistory} />}
		>
			<ImportReportList report={report} stepName="result">
				<EmptyState
					icon={Check}
					title={t('result.title')}
					description={t('result.description', { count: changeCount })}
				/>
				<Card title={t('result.contents')}>
					<RecordCounts typeCounts={typeCounts} emptyText={t('preview.noEntries')} />
				</Card>
			</ImportReportList>
		</ImportLayout>
	);
}
