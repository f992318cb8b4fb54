import { pickChangedFields } from '@fernshade/core/collections';
import { findPeriodIssue, RECORD_FIELDS } from '@fernshade/core/schemas';
import { getLocalDate } from '@fernshade/core/time';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import BoundField from '@/components/ui/BoundField';
import Button from '@/components/ui/Button';
import DateField from '@/components/ui/DateField';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRemoveRecord } from '@/hooks/useRemoveRecord';
import { useFormatPeriod } from './useFormatPeriod';

const periodFormSchema = z.object(RECORD_FIELDS.cycleEntry);

export default function PeriodEditorScreen({ period, periods }) {
	const { t } = useTranslation('cycle');
	const formatPeriod = useFormatPeriod();
	const confirmAndRemove = useRemoveRecord();
	const { form, values, timeIssues, submit, close } = useRecordForm({
		schema: periodFormSchema,
		defaultValues: period,
		findTimeIssues(editedPeriod, now) {
			const issue = findPeriodIssue(editedPeriod, { periods, today: getLocalDate(now) });
			return issue ? { [issue.field]: issue } : {};
		},
		write: (writer, dates) => writer.update(period.id, pickChangedFields(dates, period)),
	});

	function renderDateField(name, props) {
		const issue = timeIssues[name];
		const error =
			issue &&
			t(`issues.${issue.code}`, {
				value: formatPeriod({ startDate: values[name] }),
				limit: formatPeriod(issue.otherPeriod ?? { startDate: values.startDate }),
			});
		return (
			<BoundField
				as={DateField}
				control={form.control}
				name={name}
				label={t(`editor.${name}`)}
				{...(error && { error })}
				{...props}
			/>
		);
	}

	async function handleDelete() {
		const isRemoved = await confirmAndRemove(period.id, {
			title: t('deletion.title'),
			description: t('deletion.description', { range: formatPeriod(period) }),
			undoMessage: t('deletion.done'),
		});
		if (isRemoved) close();
	}

	return (
		<Screen
			kind="sheet"
			title={t('editor.title')}
			headerAccessory={
				<IconButton icon={Trash} label={t('deletion.action')} onPress={handleDelete} />
			}
			footer={<Button label={t('save')} onPress={submit} />}
		>
			{renderDateField('startDate')}
			{renderDateField('endDate', { isClearable: true, hint: t('editor.endHint') })}
		</Screen>
	);
}
