import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import PermissionNotice from '@/components/inbox/PermissionNotice';
import LinkRow from '@/components/ui/LinkRow';
import { listCheckInSchedules } from '@/database/checkInRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { useProfile } from '@/hooks/useProfile';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';

/** Links to the check-in schedules and shows the times that are on. */
export default function CheckInTimesRow() {
	const { t } = useTranslation('settings');
	const { formatWallClock } = useFormatters();
	const { replyNotify } = useProfile();
	const { data: schedules = [] } = useTrackingQuery(listCheckInSchedules);
	const times = schedules
		.filter(({ enabled }) => enabled)
		.map(({ timeLocal }) => formatWallClock(timeLocal));
	return (
		<>
			<LinkRow
				icon={Clock}
				title={t('checkIns.title')}
				description={[...new Set(times)].join(', ') || t('checkIns.description')}
				href="/check-ins"
			/>
			{/* With reply notifications on, their row below shows the same action. */}
			{times.length > 0 && !replyNotify && <PermissionNotice feature="checkIns" />}
		</>
	);
}
