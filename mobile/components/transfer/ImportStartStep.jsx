import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import ImportLayout from './ImportLayout';

const SOURCE_ICONS = { migraine_buddy: Table, fernshade: Archive };

export default function ImportStartStep({ progress, pickFile }) {
	const { t } = useTranslation('transfer');
	return (
		<ImportLayout
			progress={progress}
			actions={
				<Button
					icon={FolderOpen}
					label={t('import.pickFile')}
					isBusy={progress !== null}
					onPress={pickFile}
				/>
			}
		>
			<EmptyState icon={Download} title={t('start.title')} description={t('start.description')} />
			<ListGroup title={t('start.sources')} footnote={t('start.footnote')}>
				{Object.entries(SOURCE_ICONS).map(([source, icon]) => (
					<ListRow
						key={source}
						icon={icon}
						title={t(`sources.${source}.title`)}
						titleWeight="semibold"
						description={t(`sources.${source}.description`)}
					/>
				))}
			</ListGroup>
		</ImportLayout>
	);
}
