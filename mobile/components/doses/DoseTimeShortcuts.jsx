import { HOUR_MS, shiftEventTime } from '@fernshade/core/time';
import { useTranslation } from 'react-i18next';
import Chip from '@/components/ui/Chip';
import ChipGroup from '@/components/ui/ChipGroup';
import { useFormatters } from '@/hooks/useFormatters';

const SHORTCUTS_MS = [HOUR_MS / 2, HOUR_MS, 2 * HOUR_MS];

/** Backdates a new dose from `now` without typing. */
export default function DoseTimeShortcuts({ now, value, onChange }) {
	const { t } = useTranslation('medications');
	const { formatElapsed } = useFormatters();
	return (
		<ChipGroup role="radiogroup" aria-label={t('dose.timeShortcuts')}>
			{SHORTCUTS_MS.map((elapsedMs) => {
				const takenAt = shiftEventTime(now, -elapsedMs);
				return (
					<Chip
						key={elapsedMs}
						role="radio"
						label={formatElapsed(elapsedMs)}
						isSelected={takenAt === value}
						onPress={() => onChange(takenAt)}
					/>
				);
			})}
		</ChipGroup>
	);
}
