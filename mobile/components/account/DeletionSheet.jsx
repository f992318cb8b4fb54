import { accountDeletionSchema, DELETION_CONFIRMATION } from '@fernshade/core/schemas';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import BoundField from '@/components/ui/BoundField';
import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';
import TextField from '@/components/ui/TextField';
import { useSession } from '@/context/SessionContext';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { describeError } from '@/lib/describeError';

function ConfirmationField({ error, requestError, onChange, ...props }) {
	const { t } = useTranslation('account');
	const word = DELETION_CONFIRMATION;
	const failure = requestError && t('deletion.failed', { reason: describeError(requestError) });
	return (
		<TextField
			label={t('deletion.confirmationLabel', { word })}
			error={error ? t('deletion.confirmationError', { word }) : failure}
			// A keyboard suggestion appends a space.
			onChange={(text) => onChange(text.trim())}
			autoCapitalize="characters"
			autoComplete="off"
			autoCorrect={false}
			autoFocus
			{...props}
		/>
	);
}

export default function DeletionSheet({ shouldDeletePostBodies, onClose }) {
	const { t } = useTranslation('account');
	const form = useSchemaForm(accountDeletionSchema, { confirmation: '', shouldDeletePostBodies });
	const deletion = useMutation({ mutationFn: useSession((session) => session.deleteAccount) });

	return (
		<Sheet
			title={t('deletion.confirmationTitle')}
			// Closing cannot cancel a request in flight, so the sheet stays until the outcome is known.
			onClose={() => deletion.isPending || onClose()}
			footer={
				<Button
					variant="destructive"
					size="large"
					icon={Trash}
					label={t('deletion.submit')}
					isBusy={deletion.isPending}
					onPress={form.handleSubmit((values) => deletion.mutate(values))}
				/>
			}
		>
			<BoundField
				as={ConfirmationField}
				control={form.control}
				name="confirmation"
				requestError={deletion.error}
			/>
		</Sheet>
	);
}
