import { useState } from 'react';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

export default function SignInScreen() {
	const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
	return isCodeSent ? (
		<CodeStep email={email} onBack={() => setStep({ email, isCodeSent: false })} />
	) : (
		<EmailStep
			email={email}
			onCodeSent={(sentEmail) => setStep({ email: sentEmail, isCodeSent: true })}
		/>
	);
}
