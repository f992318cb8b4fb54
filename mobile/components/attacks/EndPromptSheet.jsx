import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deferEndPrompt } from '@/database/homeRepository';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import EndTimeSheet from './EndTimeSheet';

/** Asks when an attack ended that is open after 72 hours, or that a later attack has superseded. */
export default function EndPromptSheet({ attack, isSuperseded, ...props }) {
	const { t } = useTranslation('attacks');
	const { formatDateTime } = useFormatters();
	const writeTracking = useTrackingWrite();
	const [isClosed, setIsClosed] = useState(false);
	useForegroundEffect(() => setIsClosed(false));
	if (isClosed) return null;

	const stillGoingAction = {
		label: t('fields.stillGoing'),
		onPress: () => writeTracking((writer) => deferEndPrompt(writer, attack.id)),
	};
	return (
		<EndTimeSheet
			{...props}
			attack={attack}
			description={t(isSuperseded ? 'endPrompt.superseded' : 'endPrompt.overdue', {
				start: formatDateTime(attack.startAt),
			})}
			skipAction={isSuperseded ? null : stillGoingAction}
			onClose={() => setIsClosed(true)}
		/>
	);
}
