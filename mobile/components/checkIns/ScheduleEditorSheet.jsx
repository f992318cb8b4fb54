import { RECORD_FIELDS } from '@fernshade/core/schemas';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';
import BoundField from '@/components/ui/BoundField';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import Field from '@/components/ui/Field';
import Sheet from '@/components/ui/Sheet';
import TimeInput from '@/components/ui/TimeInput';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { confirmDiscard } from '@/stores/overlayStore';
import WeekdayField from './WeekdayField';

const { timeLocal: timeSchema, days: daysSchema } = RECORD_FIELDS.checkInSchedule;
const scheduleFormSchema = z.object({
	timeLocal: timeSchema,
	days: daysSchema.check(
		z.refine((days) => days.length > 0, { params: { code: 'checkIns:editor.noDays' } }),
	),
});

/** Closing saves changes. `onDelete` is absent for a new schedule. */
export default function ScheduleEditorSheet({ schedule, onSave, onDelete, onClose }) {
	const { t } = useTranslation('checkIns');
	const form = useSchemaForm(scheduleFormSchema, {
		timeLocal: schedule.timeLocal,
		days: [...new Set(schedule.days)],
	});
	const { isDirty } = form.formState;

	async function offerDiscard() {
		if (await confirmDiscard()) onClose();
	}

	return (
		<Sheet
			title={t(onDelete ? 'editor.editTitle' : 'editor.addTitle')}
			onClose={isDirty ? () => form.handleSubmit(onSave, offerDiscard)() : onClose}
			footer={
				<ButtonRow>
					{onDelete && (
						<Button
							variant="destructive"
							size="large"
							icon={Trash}
							label={t('delete')}
							onPress={onDelete}
						/>
					)}
					<Button label={t('save')} onPress={form.handleSubmit(onSave)} />
				</ButtonRow>
			}
		>
			<Field label={t('editor.time')}>
				<View className="flex-row">
					<BoundField
						as={TimeInput}
						control={form.control}
						name="timeLocal"
						label={t('editor.time')}
					/>
				</View>
			</Field>
			<BoundField as={WeekdayField} control={form.control} name="days" label={t('editor.days')} />
		</Sheet>
	);
}
