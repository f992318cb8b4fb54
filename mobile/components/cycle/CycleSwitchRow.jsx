import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import SwitchRow from '@/components/ui/SwitchRow';
import { useAccount } from '@/context/SessionContext';
import { deleteAllPeriods, listPeriods } from '@/database/cycleRepository';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import { reportFailedWrite } from '@/lib/reportFailedWrite';
import { showDialog } from '@/stores/overlayStore';

export default function CycleSwitchRow() {
	const { t } = useTranslation('cycle');
	const { cycleTracking } = useProfile();
	const updateProfile = useUpdateProfile();
	const writeTracking = useTrackingWrite();
	const { trackingStore } = useAccount();

	async function confirmTurningOff() {
		const count = (await trackingStore.read(listPeriods)).length;
		if (count === 0) return true;
		const choice = await showDialog({
			title: t('turnOff.title'),
			description: t('turnOff.description', { count }),
			actions: [
				{ value: 'delete', label: t('turnOff.delete', { count }), variant: 'destructive' },
				{ value: 'keep', label: t('turnOff.keep', { count }) },
			],
		});
		if (choice !== 'delete') return choice === 'keep';
		const undoMessage = t('turnOff.deleted', { count });
		return (await writeTracking(deleteAllPeriods, { undoMessage })).isSaved;
	}

	async function setTracking(isOn) {
		if (isOn || (await confirmTurningOff().catch(reportFailedWrite)))
			updateProfile({ cycleTracking: isOn });
	}

	return (
		<SwitchRow
			icon={Droplet}
			title={t('tracking.title')}
			description={t('tracking.description')}
			value={cycleTracking}
			onChange={setTracking}
		/>
	);
}
