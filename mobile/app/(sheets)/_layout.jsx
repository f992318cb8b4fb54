import AccountGate from '@/components/navigation/AccountGate';
import StackLayout from '@/components/navigation/StackLayout';

export default function SheetsLayout() {
	return (
		<AccountGate>
			<StackLayout animation="slide_from_bottom" />
		</AccountGate>
	);
}
