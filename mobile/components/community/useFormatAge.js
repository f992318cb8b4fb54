import { DAY_MS, HOUR_MS, MINUTE_MS, toEventTime } from '@fernshade/core/time';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { useFormatters } from '@/hooks/useFormatters';

const MAX_RELATIVE_AGE_MS = 7 * DAY_MS;
const UNITS = [
	{ unitMs: DAY_MS, key: 'elapsed.days' },
	{ unitMs: HOUR_MS, key: 'age.hours' },
	{ unitMs: MINUTE_MS, key: 'age.minutes' },
];

/** Returns `formatAge(timestamp)`: "just now", "3 hours ago", or the local date after a week. */
export function useFormatAge() {
	const { t } = useTranslation('community');
	const { clock } = useServices();
	const { formatDay } = useFormatters();
	return (timestamp) => {
		const timestampMs = Date.parse(timestamp);
		const ageMs = clock.now() - timestampMs;
		if (ageMs >= MAX_RELATIVE_AGE_MS)
			return formatDay(toEventTime(timestampMs), toEventTime(clock.now()));
		const unit = UNITS.find(({ unitMs }) => ageMs >= unitMs);
		return unit ? t(unit.key, { count: Math.floor(ageMs / unit.unitMs) }) : t('elapsed.justNow');
	};
}
