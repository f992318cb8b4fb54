import { addIssue, findEventTimeIssue, RECORD_FIELDS } from '@fernshade/core/schemas';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';
import BoundField from '@/components/ui/BoundField';
import Button from '@/components/ui/Button';
import DateTimeField from '@/components/ui/DateTimeField';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRemoveRecord } from '@/hooks/useRemoveRecord';
import PainLevelField from './PainLevelField';

const painPointFormSchema = z.object({
	at: RECORD_FIELDS.painPoint.at,
	level: z.nullable(RECORD_FIELDS.painPoint.level).check((context) => {
		if (context.value === null) addIssue(context, { code: 'attacks:pain.levelRequired' });
	}),
});

export default function PainPointScreen({ attack, painPoints, now }) {
	const { t } = useTranslation('attacks');
	const { painPointId } = useLocalSearchParams();
	const confirmAndRemove = useRemoveRecord();
	const [painPoint] = useState(() => painPoints.find(({ id }) => id === painPointId));
	const { form, timeIssues, submit, close } = useRecordForm({
		schema: painPointFormSchema,
		defaultValues: painPoint ?? { at: attack.endAt ? attack.startAt : now, level: null },
		findTimeIssues: ({ at }, currentTime) => ({
			at: at === painPoint?.at ? null : findEventTimeIssue(at, { now: currentTime, attack }),
		}),
		write: (writer, values) =>
			painPoint
				? writer.update(painPoint.id, values)
				: writer.create('painPoint', { ...values, attackId: attack.id }),
	});

	async function handleDelete() {
		const isRemoved = await confirmAndRemove(painPoint.id, {
			title: t('pain.deleteTitle'),
			description: t('pain.deleteDescription'),
			undoMessage: t('pain.deleted'),
		});
		if (isRemoved) close();
	}

	return (
		<Screen
			kind="sheet"
			title={t(painPoint ? 'pain.edit' : 'pain.add')}
			headerAccessory={
				painPoint && <IconButton icon={Trash} label={t('pain.delete')} onPress={handleDelete} />
			}
			footer={<Button label={t('save')} onPress={submit} />}
		>
			<BoundField
				as={DateTimeField}
				control={form.control}
				name="at"
				label={t('pain.time')}
				issue={timeIssues.at}
			/>
			<View className="grow justify-end">
				<BoundField
					as={PainLevelField}
					control={form.control}
					name="level"
					label={t('pain.level')}
				/>
			</View>
		</Screen>
	);
}
