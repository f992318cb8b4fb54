/** Reads the regional conventions that expo-localization leaves null in a browser. */
export function getLocale() {
	const locale = new Intl.Locale(navigator.language.split('@')[0]);
	return {
		regionCode: locale.region ?? null,
		uses24HourClock: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
		firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
	};
}
