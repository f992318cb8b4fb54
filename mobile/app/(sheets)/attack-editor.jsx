import AttackEditorScreen from '@/components/attacks/AttackEditorScreen';
import AttackLoader from '@/components/attacks/AttackLoader';

export default function AttackEditorRoute() {
	return <AttackLoader as={AttackEditorScreen} kind="sheet" />;
}
