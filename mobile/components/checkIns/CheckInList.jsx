import Plus from 'lucide-react-native/icons/plus';
import Sunset from 'lucide-react-native/icons/sunset';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PermissionNotice from '@/components/inbox/PermissionNotice';
import { useNotificationPermission } from '@/components/inbox/useNotificationPermission';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import QueryBoundary from '@/components/ui/QueryBoundary';
import SwitchRow from '@/components/ui/SwitchRow';
import { useServices } from '@/context/ServicesContext';
import { listCheckInSchedules } from '@/database/checkInRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import ScheduleEditorSheet from './ScheduleEditorSheet';
import ScheduleRow from './ScheduleRow';
import { EVERY_DAY } from './weekdays';

const SUGGESTED_FIELDS = { timeLocal: '20:00', days: EVERY_DAY, enabled: true };

function ScheduleList({ schedules }) {
	const { t } = useTranslation('checkIns');
	const { generateUuid } = useServices();
	const { formatWallClock } = useFormatters();
	const { requestPermission } = useNotificationPermission();
	const writeTracking = useTrackingWrite();
	const [editedSchedule, setEditedSchedule] = useState(null);
	const isNew = !editedSchedule?.updatedAt;
	const closeEditor = () => setEditedSchedule(null);

	// The id exists before the tap, so repeated taps write one record.
	const newSchedule = { id: generateUuid(), ...SUGGESTED_FIELDS };

	async function saveSchedule(schedule, onSaved) {
		const { isSaved } = await writeTracking((writer) => writer.create('checkInSchedule', schedule));
		if (!isSaved) return;
		onSaved?.();
		if (schedule.enabled) await requestPermission();
	}

	/** Adding a schedule that already exists turns that one on. */
	function saveEditedSchedule(fields) {
		const isDuplicate = ({ timeLocal, days }) =>
			timeLocal === fields.timeLocal && days.join() === fields.days.join();
		const { id } = (isNew && schedules.find(isDuplicate)) || editedSchedule;
		return saveSchedule({ ...editedSchedule, ...fields, id }, closeEditor);
	}

	async function deleteEditedSchedule() {
		const { isSaved } = await writeTracking((writer) => writer.remove(editedSchedule.id), {
			undoMessage: t('list.deleted'),
		});
		if (isSaved) closeEditor();
	}

	return (
		<View className="gap-2.5">
			<ListGroup>
				{schedules.length === 0 && (
					<SwitchRow
						icon={Sunset}
						title={t('list.suggestion', { time: formatWallClock(newSchedule.timeLocal) })}
						description={t('list.suggested')}
						value={false}
						onChange={() => saveSchedule(newSchedule)}
					/>
				)}
				{schedules.map((schedule) => (
					<ScheduleRow
						key={schedule.id}
						schedule={schedule}
						onEdit={() => setEditedSchedule(schedule)}
						onToggle={() => saveSchedule({ ...schedule, enabled: !schedule.enabled })}
					/>
				))}
				<ListRow
					icon={Plus}
					tone="primary"
					titleWeight="medium"
					title={t(schedules.length === 0 ? 'list.addFirst' : 'list.add')}
					trailingIcon={null}
					onPress={() => setEditedSchedule(newSchedule)}
				/>
			</ListGroup>
			{schedules.some(({ enabled }) => enabled) && (
				<PermissionNotice feature="checkIns" className="rounded-xl bg-muted pt-3" />
			)}
			{editedSchedule && (
				<ScheduleEditorSheet
					schedule={editedSchedule}
					onSave={saveEditedSchedule}
					onDelete={isNew ? undefined : deleteEditedSchedule}
					onClose={closeEditor}
				/>
			)}
		</View>
	);
}

/** The member's check-in schedules, with everything needed to add, switch, edit and delete them. */
export default function CheckInList() {
	return (
		<QueryBoundary query={useTrackingQuery(listCheckInSchedules)}>
			{(schedules) => <ScheduleList schedules={schedules} />}
		</QueryBoundary>
	);
}
