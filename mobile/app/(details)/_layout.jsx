import AccountGate from '@/components/navigation/AccountGate';
import StackLayout from '@/components/navigation/StackLayout';

export default function DetailsLayout() {
	return (
		<AccountGate>
			<StackLayout />
		</AccountGate>
	);
}
