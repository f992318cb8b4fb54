import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import ListRow from '@/components/ui/ListRow';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';
import { confirmDiscard } from '@/stores/overlayStore';
import DisplayNameField from './DisplayNameField';
import { useDisplayNameForm } from './useDisplayNameForm';

function DisplayNameSheet({ onClose }) {
	const { t } = useTranslation('settings');
	const { displayName } = useProfile();
	const { control, saveName } = useDisplayNameForm();

	async function handleSubmit() {
		if (await saveName()) onClose();
	}

	async function handleClose() {
		if ((await saveName()) || (await confirmDiscard())) onClose();
	}

	return (
		<Sheet
			title={t('displayName.sheetTitle')}
			onClose={handleClose}
			footer={<Button label={t('save')} onPress={handleSubmit} />}
		>
			<DisplayNameField control={control} autoFocus onSubmitEditing={handleSubmit} />
			{displayName !== null && (
				<Text variant="secondary" tone="muted">
					{t('displayName.removal')}
				</Text>
			)}
		</Sheet>
	);
}

/** A `ListRow` that opens the editor of the member's display name. */
export default function DisplayNameRow(props) {
	const [isEditing, setIsEditing] = useState(false);
	return (
		<>
			<ListRow onPress={() => setIsEditing(true)} {...props} />
			{isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
		</>
	);
}
