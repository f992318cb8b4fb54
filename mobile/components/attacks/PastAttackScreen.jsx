import { FIELD_DEFAULTS } from '@fernshade/core/schemas';
import { getLocalDate } from '@fernshade/core/time';
import { useLocalSearchParams } from 'expo-router';
import { useGetNow } from '@/hooks/useGetNow';
import { getNoonOfEarlierDate } from '@/lib/routeDate';
import AttackEditorScreen from './AttackEditorScreen';

/** Opens the editor on the route's earlier `date`, or today. The member chooses both times. */
export default function PastAttackScreen() {
	const now = useGetNow()();
	const date = getLocalDate(getNoonOfEarlierDate(useLocalSearchParams().date, now) ?? now);
	const attack = { ...FIELD_DEFAULTS.attack, startAt: date, endAt: date };
	return <AttackEditorScreen attack={attack} painPoints={[]} doses={[]} now={now} />;
}
