import { dateSchema, FIELD_DEFAULTS } from '@fernshade/core/schemas';
import { getLocalDate, HOUR_MS, setWallClock, shiftEventTime } from '@fernshade/core/time';
import { useLocalSearchParams } from 'expo-router';
import { useGetNow } from '@/hooks/useGetNow';
import AttackEditorScreen from './AttackEditorScreen';

const SUGGESTED_DURATION_MS = 4 * HOUR_MS;

/** Opens the editor on a suggested window: noon of the route's earlier `date`, or the past hours. */
export default function PastAttackScreen() {
	const { date } = useLocalSearchParams();
	const now = useGetNow()();
	const isEarlierDate = dateSchema.safeParse(date).success && date < getLocalDate(now);
	const startAt = isEarlierDate
		? setWallClock(now, { date, time: '12:00' })
		: shiftEventTime(now, -SUGGESTED_DURATION_MS);
	const attack = {
		...FIELD_DEFAULTS.attack,
		startAt,
		endAt: shiftEventTime(startAt, SUGGESTED_DURATION_MS),
	};
	return <AttackEditorScreen attack={attack} painPoints={[]} doses={[]} now={now} />;
}
