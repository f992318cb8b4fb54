import { MAX_IMPORT_BYTES } from '@fernshade/core/import';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Tag from '@/components/ui/Tag';
import ImportLayout from './ImportLayout';

const BYTES_PER_MEGABYTE = 1_000_000;

export default function ImportFailureStep({ step: { error, fileName }, progress, pickFile }) {
	const { t } = useTranslation('transfer');
	const getErrorText = (part) =>
		t([`fileErrors.${error.code}.${part}`, `fileErrors.unreadable.${part}`], {
			...error.details,
			megabytes: MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE,
		});

	return (
		<ImportLayout
			announcement={getErrorText('title')}
			progress={progress}
			actions={
				<Button
					icon={FolderOpen}
					label={t('import.pickAnotherFile')}
					isBusy={progress !== null}
					onPress={pickFile}
				/>
			}
		>
			<EmptyState
				icon={FileX}
				title={getErrorText('title')}
				description={getErrorText('description')}
			>
				{fileName ? <Tag label={fileName} /> : null}
			</EmptyState>
		</ImportLayout>
	);
}
