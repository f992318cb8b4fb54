import Chip from '@/components/ui/Chip';
import ChipGroup from '@/components/ui/ChipGroup';
import { useFormatters } from '@/hooks/useFormatters';
import { listWeekdays } from './weekdays';

export default function WeekdayField({ label, value, error, onChange }) {
	const toggleDay = (day) =>
		onChange(value.includes(day) ? value.filter((other) => other !== day) : [...value, day].sort());
	return (
		<ChipGroup label={label} error={error}>
			{listWeekdays(useFormatters()).map(({ day, name, shortName }) => (
				<Chip
					key={day}
					label={shortName}
					aria-label={name}
					isSelected={value.includes(day)}
					onPress={() => toggleDay(day)}
				/>
			))}
		</ChipGroup>
	);
}
