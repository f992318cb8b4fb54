import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useSession } from '@/context/SessionContext';
import { reportFailedWrite } from '@/lib/reportFailedWrite';
import { confirmDeletion } from '@/stores/overlayStore';
import { showToast } from '@/stores/toastStore';

/** Offers this device's copy of a log whose account the server lost in a restore. */
export default function RecoveryCard() {
	const { t } = useTranslation('account');
	const isRecoverable = useSession((session) => session.recoverableUserId !== null);
	const recovery = useMutation({
		mutationFn: useSession((session) => session.resolveRecovery),
		onSuccess: (_result, { shouldCopy }) =>
			showToast({ message: t(shouldCopy ? 'recovery.restored' : 'recovery.erased') }),
		onError: reportFailedWrite,
	});
	if (!isRecoverable) return null;

	async function confirmErasure() {
		const isConfirmed = await confirmDeletion({
			title: t('recovery.eraseTitle'),
			description: t('recovery.eraseDescription'),
			confirmLabel: t('recovery.erase'),
		});
		if (isConfirmed) recovery.mutate({ shouldCopy: false });
	}

	const buttonProps = { variant: 'link', size: 'small', isBusy: recovery.isPending };
	return (
		<Card
			title={t('recovery.title')}
			footer={
				<>
					<Button
						{...buttonProps}
						tone="muted"
						label={t('recovery.erase')}
						onPress={confirmErasure}
					/>
					<Button
						{...buttonProps}
						label={t('recovery.restore')}
						onPress={() => recovery.mutate({ shouldCopy: true })}
					/>
				</>
			}
		>
			<Text variant="secondary" tone="muted">
				{t('recovery.description')}
			</Text>
		</Card>
	);
}
