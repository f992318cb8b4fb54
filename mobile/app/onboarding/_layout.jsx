import AccountGate from '@/components/navigation/AccountGate';
import StackLayout from '@/components/navigation/StackLayout';

export const unstable_settings = { anchor: 'index' };

export default function OnboardingLayout() {
	return (
		<AccountGate>
			<StackLayout />
		</AccountGate>
	);
}
