import AttackLoader from '@/components/attacks/AttackLoader';
import FollowUpScreen from '@/components/attacks/FollowUpScreen';

export default function FollowUpRoute() {
	return <AttackLoader as={FollowUpScreen} kind="sheet" />;
}
