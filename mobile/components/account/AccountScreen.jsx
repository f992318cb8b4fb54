import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import Screen from '@/components/ui/Screen';
import { useAccount, useSession } from '@/context/SessionContext';
import { showErrorToast } from '@/lib/showErrorToast';
import { showToast } from '@/stores/toastStore';
import RejectedRecordList from './RejectedRecordList';
import SignOutOthersRow from './SignOutOthersRow';
import SignOutRow from './SignOutRow';
import SyncStatusCard from './SyncStatusCard';
import { useSyncStatus } from './useSyncStatus';

function SyncNowButton() {
	const { t } = useTranslation('account');
	const { syncEngine } = useAccount();
	const sync = useMutation({ mutationFn: syncEngine.syncNow });

	function showOutcome() {
		const { lastError } = syncEngine.statusStore.getState();
		if (lastError) showErrorToast(lastError);
		else showToast({ message: t('sync.finished') });
	}

	return (
		<Button
			icon={RefreshCw}
			label={t('sync.syncNow')}
			isBusy={sync.isPending}
			onPress={() => sync.mutate(undefined, { onSuccess: showOutcome })}
		/>
	);
}

export default function AccountScreen() {
	const { t } = useTranslation('account');
	const email = useSession((session) => session.activeSession?.email);
	const rejectedCount = useSyncStatus((status) => status.rejectedCount);

	return (
		<Screen title={t('common:more.account')} footer={<SyncNowButton />}>
			<SyncStatusCard />
			{rejectedCount > 0 && <RejectedRecordList rejectedCount={rejectedCount} />}
			<ListGroup title={t('accountGroup')}>
				{Boolean(email) && <ListRow icon={Mail} title={t('signedInAs')} description={email} />}
				<SignOutRow />
				<SignOutOthersRow />
			</ListGroup>
			<ListGroup>
				<ListRow
					icon={Trash}
					tone="destructive"
					title={t('deletion.action')}
					onPress={() => router.navigate('/delete-account')}
				/>
			</ListGroup>
		</Screen>
	);
}
