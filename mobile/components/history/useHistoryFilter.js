import { dateSchema } from '@fernshade/core/schemas';
import { getMonth, getMonthBounds } from '@fernshade/core/time';
import { router, useLocalSearchParams } from 'expo-router';

const isDate = (value) => dateSchema.safeParse(value).success;

const setFilter = ({ month, date }) => router.setParams({ month, date });

function parseFilter({ month, date }, today) {
	if (isDate(date))
		return { month: getMonth(date), date, range: { startDate: date, endDate: date } };
	if (isDate(`${month}-01`)) return { month, range: getMonthBounds(month) };
	return { month: getMonth(today), range: null };
}

/**
 * Reads History's filter from the route's `month` or `date`, so that other screens can link to it.
 *
 * @param {string} today
 * @returns {[{ month: string, date?: string, range: object | null }, Function]} `month` is the one
 *   that the calendar shows; `range` is null when the list is unfiltered.
 */
export function useHistoryFilter(today) {
	return [parseFilter(useLocalSearchParams(), today), setFilter];
}
