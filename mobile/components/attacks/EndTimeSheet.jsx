import { findAttackEndIssue } from '@fernshade/core/schemas';
import { compareEventTimes, getLocalDate, hasTimeOfDay } from '@fernshade/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import DateTimeField from '@/components/ui/DateTimeField';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { endAttack } from '@/database/attackWrites';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';

/** Asks when an open attack ended and saves the answer. `skipAction`, `{ label, onPress }`, leaves it open. */
export default function EndTimeSheet({
	attack,
	painPoints,
	lastEventAt,
	now,
	description,
	skipAction,
	onEnded,
	onClose,
}) {
	const { t } = useTranslation('attacks');
	const { formatDuration } = useFormatters();
	const writeTracking = useTrackingWrite();
	const [chosenEndAt, setChosenEndAt] = useState(null);

	const hasActivity = compareEventTimes(lastEventAt, attack.startAt) > 0;
	const endAt = chosenEndAt ?? (hasActivity ? lastEventAt : getLocalDate(attack.startAt));
	const hasTime = hasTimeOfDay(endAt);
	const issue = hasTime ? findAttackEndIssue({ ...attack, endAt }, { now, painPoints }) : null;
	const hint =
		hasTime &&
		t(endAt === lastEventAt ? 'endPrompt.lastActivity' : 'editor.duration', {
			duration: formatDuration(compareEventTimes(endAt, attack.startAt)),
		});

	async function handleEnd() {
		setChosenEndAt(endAt);
		if (!hasTime || issue) return;
		const { isSaved } = await writeTracking((writer) => endAttack(writer, attack, endAt), {
			undoMessage: t('ongoing.ended'),
		});
		if (isSaved) onEnded?.();
	}

	return (
		<Sheet
			title={t('endPrompt.title')}
			onClose={onClose}
			footer={
				<ButtonRow>
					{skipAction && <Button variant="secondary" size="large" {...skipAction} />}
					<Button label={t('endPrompt.confirm')} onPress={handleEnd} />
				</ButtonRow>
			}
		>
			<Text tone="muted">{description}</Text>
			<DateTimeField
				label={t('fields.endAt')}
				hint={hint}
				value={endAt}
				error={chosenEndAt && !hasTime && t('validation:time_required')}
				issue={issue}
				onChange={setChosenEndAt}
			/>
		</Sheet>
	);
}
