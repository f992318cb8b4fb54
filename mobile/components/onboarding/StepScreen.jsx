import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { useUpdateProfile } from '@/hooks/useProfile';
import StepHeader from './StepHeader';
import StepIllustration from './StepIllustration';

const STEPS = [
	{ name: 'name', href: '/onboarding' },
	{ name: 'location', href: '/onboarding/location' },
	{ name: 'cycle', href: '/onboarding/cycle' },
	{ name: 'checkIns', href: '/onboarding/check-ins' },
];

/**
 * The shell of an onboarding step. Its main button reads Skip until `isAnswered`. `saveAnswer`
 * resolves to false for an invalid answer, which blocks Continue but never Skip all.
 */
export default function StepScreen({ name, isAnswered, saveAnswer = () => true, children }) {
	const { t } = useTranslation('onboarding');
	const { isStacked } = useTheme();
	const updateProfile = useUpdateProfile();
	const stepIndex = STEPS.findIndex((step) => step.name === name);
	const nextStep = STEPS[stepIndex + 1];
	const continueLabel = t(nextStep ? 'continue' : 'finish');

	// The guard in RootNavigator then opens Home.
	const completeOnboarding = () => updateProfile({ onboardingCompleted: true });

	async function completeStep() {
		if (!(await saveAnswer())) return;
		if (nextStep) router.navigate(nextStep.href);
		else completeOnboarding();
	}

	async function skipAllSteps() {
		await saveAnswer();
		completeOnboarding();
	}

	const footer = (
		<View className="gap-1">
			<Button
				size="large"
				variant={isAnswered ? 'primary' : 'secondary'}
				label={isAnswered ? continueLabel : t('skip')}
				onPress={completeStep}
			/>
			<Button
				variant="link"
				label={t(isStacked ? 'skipAllShort' : 'skipAll')}
				onPress={skipAllSteps}
			/>
		</View>
	);

	return (
		<Screen contentClassName="gap-4 pt-2" footer={footer}>
			<StepHeader stepNumber={stepIndex + 1} stepCount={STEPS.length} />
			{!isStacked && <StepIllustration name={name} />}
			<View className="gap-2">
				<Text role="heading" aria-level={1} variant={isStacked ? 'title' : 'figure'}>
					{t(`${name}.title`)}
				</Text>
				{!isStacked && <Text tone="muted">{t(`${name}.description`)}</Text>}
			</View>
			{children}
			{isStacked && (
				<Text variant="secondary" tone="muted">
					{t(`${name}.description`)}
				</Text>
			)}
		</Screen>
	);
}
