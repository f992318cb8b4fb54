import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import DateTimeField from '@/components/ui/DateTimeField';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { endAttack } from '@/database/attackWrites';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import { useEndTimeField } from './useEndTimeField';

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
	const writeTracking = useTrackingWrite();
	const { fieldProps, validateEndAt } = useEndTimeField({ attack, painPoints, lastEventAt, now });

	async function handleEnd() {
		const endAt = validateEndAt();
		if (!endAt) return;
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
			<DateTimeField {...fieldProps} />
		</Sheet>
	);
}
