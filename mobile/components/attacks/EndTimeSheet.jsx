import { findAttackEndIssue } from '@fernshade/core/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import DateTimeField from '@/components/ui/DateTimeField';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { updateAttack } from '@/database/attackWrites';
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
	const { formatDateTime } = useFormatters();
	const writeTracking = useTrackingWrite();
	const [chosenEndAt, setChosenEndAt] = useState(null);

	const endAt = chosenEndAt ?? lastEventAt;
	const issue = findAttackEndIssue({ ...attack, endAt }, { now, painPoints });

	async function handleEnd() {
		setChosenEndAt(endAt);
		if (issue) return;
		const { isSaved } = await writeTracking(
			(writer) => updateAttack(writer, attack.id, { endAt }),
			{ undoMessage: t('ongoing.ended') },
		);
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
				hint={t('endPrompt.lastActivity', { time: formatDateTime(lastEventAt) })}
				value={endAt}
				issue={chosenEndAt && issue}
				onChange={setChosenEndAt}
			/>
		</Sheet>
	);
}
