import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

export default function SignInScreen() {
	const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
	const showEmailStep = () => setStep({ email, isCodeSent: false });
	// Android's Back and the iOS swipe go one step back, as the header's arrow does.
	usePreventRemove(isCodeSent, showEmailStep);

	return isCodeSent ? (
		<CodeStep email={email} onBack={showEmailStep} />
	) : (
		<EmailStep
			email={email}
			onCodeSent={(sentEmail) => setStep({ email: sentEmail, isCodeSent: true })}
		/>
	);
}
