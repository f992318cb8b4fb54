import AttackLoader from '@/components/attacks/AttackLoader';
import PainPointScreen from '@/components/attacks/PainPointScreen';

export default function PainPointRoute() {
	return <AttackLoader as={PainPointScreen} kind="sheet" />;
}
