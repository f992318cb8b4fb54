import AttackDetailScreen from '@/components/attacks/AttackDetailScreen';
import AttackLoader from '@/components/attacks/AttackLoader';

export default function AttackDetailRoute() {
	return <AttackLoader as={AttackDetailScreen} kind="detail" />;
}
