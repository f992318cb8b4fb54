import { pickChangedFields } from '@fernshade/core/collections';
import { FIELD_DEFAULTS, findEventTimeIssue, RECORD_FIELDS } from '@fernshade/core/schemas';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import ChipPicker from '@/components/chips/ChipPicker';
import Banner from '@/components/ui/Banner';
import BoundField from '@/components/ui/BoundField';
import Button from '@/components/ui/Button';
import DateTimeField from '@/components/ui/DateTimeField';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import { useGetNow } from '@/hooks/useGetNow';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRemoveRecord } from '@/hooks/useRemoveRecord';
import { getNoonOfEarlierDate } from '@/lib/routeDate';

const earlySignFormSchema = z.object(RECORD_FIELDS.earlySign);

function getDefaultValues({ sign, date }, now) {
	if (sign) return { at: sign.at, signs: sign.signs, note: sign.note };
	return { ...FIELD_DEFAULTS.earlySign, at: getNoonOfEarlierDate(date, now) ?? now };
}

/** Edits `sign`, or logs a new one: now, or at noon of an earlier `date`. */
export default function EarlySignScreen({ sign, date }) {
	const { t } = useTranslation('earlySigns');
	const { formatDuration } = useFormatters();
	const getNow = useGetNow();
	const confirmAndRemove = useRemoveRecord();
	const [defaultValues] = useState(() => getDefaultValues({ sign, date }, getNow()));
	const { form, timeIssues, submit, close } = useRecordForm({
		schema: earlySignFormSchema,
		defaultValues,
		findTimeIssues: ({ at }, now) => ({
			at: at === defaultValues.at ? null : findEventTimeIssue(at, { now }),
		}),
		// Only edited fields are written, so a change that sync brought meanwhile is kept.
		write: (writer, values) =>
			sign
				? writer.update(sign.id, pickChangedFields(values, defaultValues))
				: writer.create('earlySign', values),
		getUndoMessage: () => (sign ? undefined : t('logged')),
	});

	async function handleDelete() {
		const isRemoved = await confirmAndRemove(sign.id, {
			title: t('deletion.title'),
			description: t('deletion.description'),
			undoMessage: t('deletion.done'),
		});
		if (isRemoved) close();
	}

	return (
		<Screen
			kind="sheet"
			title={t('title')}
			headerAccessory={
				sign && <IconButton icon={Trash} label={t('deletion.action')} onPress={handleDelete} />
			}
			footer={<Button label={t('save')} onPress={submit} />}
		>
			<Banner
				icon={Sunrise}
				title={sign && t(`catalog:outcomes.${sign.outcome}`)}
				description={t(`outcomes.${sign?.outcome ?? 'pending'}`, {
					duration: formatDuration(sign?.leadTimeMs ?? 0),
				})}
			/>
			<BoundField
				as={DateTimeField}
				control={form.control}
				name="at"
				label={t('fields.at')}
				issue={timeIssues.at}
			/>
			<BoundField
				as={ChipPicker}
				control={form.control}
				name="signs"
				field="warningSigns"
				label={t('fields.signs')}
			/>
			<BoundField control={form.control} name="note" label={t('fields.note')} multiline />
		</Screen>
	);
}
