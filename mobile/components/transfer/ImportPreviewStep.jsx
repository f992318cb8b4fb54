import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import ImportFileCard from './ImportFileCard';
import ImportLayout from './ImportLayout';
import ImportReportList from './ImportReportList';

export default function ImportPreviewStep({
	step,
	progress,
	pickFile,
	setDateOrder,
	confirmImport,
}) {
	const { t } = useTranslation('transfer');
	const { file, dateOrder, parsedImport, report } = step;
	const hasChanges = report.changeCount > 0;
	const isBusy = progress !== null;

	return (
		<ImportLayout
			isScrollable={false}
			announcement={t('preview.announcement', { count: report.changeCount })}
			progress={progress}
			headerAccessory={
				hasChanges && (
					<Button
						variant="link"
						label={t('preview.changeFile')}
						disabled={isBusy}
						onPress={pickFile}
					/>
				)
			}
			actions={
				hasChanges ? (
					<Button
						icon={Download}
						label={t('preview.confirm', { count: report.changeCount })}
						isBusy={isBusy}
						onPress={confirmImport}
					/>
				) : (
					<Button label={t('import.pickAnotherFile')} isBusy={isBusy} onPress={pickFile} />
				)
			}
		>
			<ImportReportList report={report} stepName="preview">
				{!hasChanges && report.effectCounts.unchanged > 0 && (
					<Banner
						icon={CircleCheck}
						title={t('preview.nothingNew.title')}
						description={t('preview.nothingNew.description')}
					/>
				)}
				<ImportFileCard
					fileName={file.fileName}
					source={parsedImport.source}
					report={report}
					dateOrder={dateOrder}
					onChangeDateOrder={() => setDateOrder()}
				/>
			</ImportReportList>
		</ImportLayout>
	);
}
