import { isBuiltInChip } from '@fernshade/core/catalogs';
import {
	countDaysBetween,
	DAY_MS,
	getLocalDate,
	getLocalTime,
	MINUTE_MS,
	splitDuration,
	toEventTime,
} from '@fernshade/core/time';

const DATE_STYLES = {
	weekdayInitial: { weekday: 'narrow' },
	weekdayShort: { weekday: 'short' },
	weekday: { weekday: 'long' },
	dayMonth: { day: 'numeric', month: 'short' },
	weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
	dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
	long: { weekday: 'long', day: 'numeric', month: 'long' },
	full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
	monthInitial: { month: 'narrow' },
	monthShort: { month: 'short' },
	month: { month: 'long' },
	monthYear: { month: 'long', year: 'numeric' },
};

/** A phone's `Intl` formats English in these regions by a calendar other than the Gregorian. */
const NON_GREGORIAN_REGION_CODES = ['AF', 'IR', 'SA', 'TH'];

function getLanguageTag(regionCode) {
	if (NON_GREGORIAN_REGION_CODES.includes(regionCode)) return 'en-GB';
	return regionCode ? `en-${regionCode}` : 'en';
}

/**
 * Creates the functions that turn stored values into text, by the device's regional conventions.
 * An event time is shown in its stored offset.
 *
 * @param {{ regionCode: string | null, uses24HourClock: boolean, firstWeekday: number }} locale
 * @param {import('i18next').TFunction} t
 * @param {{ now: () => number }} clock
 * @returns {object} The formatters, with the fields of `locale` and its `languageTag`.
 */
export function createFormatters(locale, t, clock) {
	const languageTag = getLanguageTag(locale.regionCode);
	const dateFormats = {};

	/** Formats a month, a date or the local date of an event time in one of `DATE_STYLES`. */
	function formatDate(value, style) {
		const [year, month, day = 1] = getLocalDate(value).split('-').map(Number);
		dateFormats[style] ??= new Intl.DateTimeFormat(languageTag, {
			...DATE_STYLES[style],
			timeZone: 'UTC',
		});
		return dateFormats[style].format(Date.UTC(year, month - 1, day, 12));
	}

	/** Formats a day and month, with the year unless it is the current one. */
	function formatShortDate(value) {
		const isCurrentYear = value.slice(0, 4) === toEventTime(clock.now()).slice(0, 4);
		return formatDate(value, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
	}

	/** Formats a date as "Today", "Yesterday" or a short date, with the year if it is not `today`'s. */
	function formatDay(value, today) {
		const dayCount = countDaysBetween(value, today);
		if (dayCount === 0) return t('today');
		if (dayCount === 1) return t('yesterday');
		return formatDate(
			value,
			value.slice(0, 4) === today.slice(0, 4) ? 'weekdayDayMonth' : 'dayMonthYear',
		);
	}

	/** Formats `HH:mm`. */
	function formatWallClock(time) {
		if (locale.uses24HourClock) return time;
		const hour = Number(time.slice(0, 2));
		return t(hour < 12 ? 'time.am' : 'time.pm', { time: `${hour % 12 || 12}${time.slice(2)}` });
	}

	const formatTime = (eventTime) => formatWallClock(getLocalTime(eventTime));

	function formatDuration(durationMs) {
		const { hours, minutes } = splitDuration(durationMs);
		if (hours === 0)
			return t(minutes === 0 ? 'duration.underMinute' : 'duration.minutes', { minutes });
		return t(minutes === 0 ? 'duration.hours' : 'duration.hoursMinutes', { hours, minutes });
	}

	/** Formats the time since an event: "just now", "1 h 50 min ago", "3 days ago". */
	function formatElapsed(elapsedMs) {
		if (elapsedMs < MINUTE_MS) return t('elapsed.justNow');
		if (elapsedMs < 2 * DAY_MS)
			return t('elapsed.duration', { duration: formatDuration(elapsedMs) });
		return t('elapsed.days', { count: Math.floor(elapsedMs / DAY_MS) });
	}

	const formatChip = (chip) => (isBuiltInChip(chip) ? t(`catalog:chips.${chip}`) : chip);

	return {
		...locale,
		languageTag,
		formatDate,
		formatShortDate,
		formatDay,
		formatWallClock,
		formatTime,
		formatDateTime: (eventTime) => `${formatShortDate(eventTime)}, ${formatTime(eventTime)}`,
		formatDuration,
		formatElapsed,
		formatChip,
		formatChips: (chips) => chips.map(formatChip).join(', '),
		formatMedication: ({ name, strength }) => (strength ? `${name} ${strength}` : name),
	};
}
