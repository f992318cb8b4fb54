import { findAttackEndIssue } from '@fernshade/core/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import DateTimeField from '@/components/ui/DateTimeField';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { updateAttack } from '@/database/attackWrites';
import { deferEndPrompt } from '@/database/homeRepository';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';

/** Asks when an attack ended that is open after 72 hours, or that a later attack has superseded. */
export default function EndPromptSheet({ attack, painPoints, lastEventAt, isSuperseded, now }) {
	const { t } = useTranslation('attacks');
	const { formatDateTime } = useFormatters();
	const writeTracking = useTrackingWrite();
	const [isClosed, setIsClosed] = useState(false);
	const [chosenEndAt, setChosenEndAt] = useState(null);
	useForegroundEffect(() => setIsClosed(false));
	if (isClosed) return null;

	const endAt = chosenEndAt ?? lastEventAt;
	const issue = findAttackEndIssue({ ...attack, endAt }, { now, painPoints });

	function handleEnd() {
		setChosenEndAt(endAt);
		if (!issue)
			writeTracking((writer) => updateAttack(writer, attack.id, { endAt }), {
				undoMessage: t('ongoing.ended'),
			});
	}

	return (
		<Sheet
			title={t('endPrompt.title')}
			onClose={() => setIsClosed(true)}
			footer={
				<ButtonRow>
					{!isSuperseded && (
						<Button
							variant="secondary"
							size="large"
							label={t('fields.stillGoing')}
							onPress={() => writeTracking((writer) => deferEndPrompt(writer, attack.id))}
						/>
					)}
					<Button label={t('endPrompt.confirm')} onPress={handleEnd} />
				</ButtonRow>
			}
		>
			<Text tone="muted">
				{t(isSuperseded ? 'endPrompt.superseded' : 'endPrompt.overdue', {
					start: formatDateTime(attack.startAt),
				})}
			</Text>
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
