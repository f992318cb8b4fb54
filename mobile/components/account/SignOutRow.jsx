import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';
import { useAccount, useSession } from '@/context/SessionContext';
import { countQueueEntries } from '@/database/syncRepository';
import { showErrorToast } from '@/lib/showErrorToast';
import { showDialog } from '@/stores/overlayStore';

function buildDialog(t, unsyncedCount) {
	if (unsyncedCount === 0) {
		return {
			title: t('signOut.confirmTitle'),
			description: t('signOut.confirmDescription'),
			actions: [{ value: 'signOut', label: t('signOut.action') }],
		};
	}
	return {
		title: t('signOut.warningTitle', { count: unsyncedCount }),
		description: t('signOut.warningDescription', { count: unsyncedCount }),
		actions: [
			{ value: 'export', label: t('exportFirst') },
			{ value: 'signOut', label: t('signOut.discard'), variant: 'destructive' },
		],
		cancelLabel: t('signOut.stay'),
	};
}

/** Syncs, then asks before erasing: with a warning if any record is unsynced or rejected. */
export default function SignOutRow() {
	const { t } = useTranslation('account');
	const navigation = useNavigation();
	const { database, syncEngine } = useAccount();
	const signOut = useSession((session) => session.signOut);

	const finalSync = useMutation({
		async mutationFn() {
			await syncEngine.syncNow();
			return database.read(countQueueEntries);
		},
	});

	async function confirmSignOut({ pendingCount, rejectedCount }) {
		if (!navigation.isFocused()) return;
		const choice = await showDialog(buildDialog(t, pendingCount + rejectedCount));
		if (choice === 'export') router.navigate('/export');
		if (choice === 'signOut') await signOut();
	}

	// Callbacks passed to `mutate` do not run if the sync itself has ended the session.
	const startSignOut = () =>
		finalSync.mutate(undefined, {
			onSuccess: confirmSignOut,
			onError: showErrorToast,
		});

	return (
		<ListRow
			icon={LogOut}
			title={t('signOut.action')}
			value={finalSync.isPending && t('signOut.syncing')}
			trailingIcon={null}
			disabled={finalSync.isPending}
			onPress={startSignOut}
		/>
	);
}
