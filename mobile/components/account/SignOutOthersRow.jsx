import { useMutation } from '@tanstack/react-query';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useTranslation } from 'react-i18next';
import { revokeOtherSessions } from '@/api/auth';
import ListRow from '@/components/ui/ListRow';
import { useAccount } from '@/context/SessionContext';
import { showErrorToast } from '@/lib/showErrorToast';
import { showDialog } from '@/stores/overlayStore';
import { showToast } from '@/stores/toastStore';

export default function SignOutOthersRow() {
	const { t } = useTranslation('account');
	const { apiClient } = useAccount();
	const revocation = useMutation({ mutationFn: revokeOtherSessions });

	async function confirmRevocation() {
		const isConfirmed = await showDialog({
			title: t('signOutOthers.confirmTitle'),
			description: t('signOutOthers.confirmDescription'),
			actions: [{ value: true, label: t('signOutOthers.action') }],
		});
		if (!isConfirmed) return;
		revocation.mutate(apiClient, {
			onSuccess: () => showToast({ message: t('signOutOthers.done') }),
			onError: showErrorToast,
		});
	}

	return (
		<ListRow
			icon={TabletSmartphone}
			title={t('signOutOthers.action')}
			tone={revocation.isPending ? 'muted' : undefined}
			trailingIcon={null}
			disabled={revocation.isPending}
			onPress={confirmRevocation}
		/>
	);
}
