import { findAttackStartIssue } from '@fernshade/core/schemas';
import { MINUTE_MS, shiftEventTime } from '@fernshade/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '@/components/ui/Chip';
import ChipGroup from '@/components/ui/ChipGroup';
import DateTimeField from '@/components/ui/DateTimeField';
import { useFormatters } from '@/hooks/useFormatters';
import { useGetNow } from '@/hooks/useGetNow';

const SHORTCUTS_MS = [0, 30 * MINUTE_MS, 60 * MINUTE_MS];

/** Shortcuts count back from `loggedAt`, the tap. `onChange` receives only valid times. */
export default function StartTimeField({ loggedAt, painPoints, value, onChange }) {
	const { t } = useTranslation('attacks');
	const { formatElapsed } = useFormatters();
	const getNow = useGetNow();
	const [customTime, setCustomTime] = useState(null);
	const findIssue = (startAt) => findAttackStartIssue({ startAt }, { now: getNow(), painPoints });

	function selectShortcut(startAt) {
		setCustomTime(null);
		onChange(startAt);
	}

	function selectCustomTime(startAt) {
		setCustomTime(startAt);
		if (!findIssue(startAt)) onChange(startAt);
	}

	return (
		<>
			<ChipGroup role="radiogroup" label={t('fields.startAt')}>
				{SHORTCUTS_MS.map((elapsedMs) => {
					const startAt = shiftEventTime(loggedAt, -elapsedMs);
					return (
						<Chip
							key={elapsedMs}
							role="radio"
							label={elapsedMs === 0 ? t('quickLog.now') : formatElapsed(elapsedMs)}
							isSelected={!customTime && startAt === value}
							onPress={() => selectShortcut(startAt)}
						/>
					);
				})}
				<Chip
					role="radio"
					label={t('quickLog.earlier')}
					isSelected={customTime !== null}
					onPress={() => setCustomTime(value)}
				/>
			</ChipGroup>
			{customTime && (
				<DateTimeField
					label={t('quickLog.startedAt')}
					value={customTime}
					issue={findIssue(customTime)}
					onChange={selectCustomTime}
				/>
			)}
		</>
	);
}
