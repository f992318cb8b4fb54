import { router } from 'expo-router';
import { useUpdateProfile } from '@/hooks/useProfile';

const STEPS = [
	{ name: 'name', href: '/onboarding' },
	{ name: 'location', href: '/onboarding/location' },
	{ name: 'cycle', href: '/onboarding/cycle' },
	{ name: 'checkIns', href: '/onboarding/check-ins' },
];

/**
 * Returns the `step` of a `StepScreen`. After the last step, RootNavigator's guard opens Home.
 *
 * @param {'name' | 'location' | 'cycle' | 'checkIns'} name
 * @param {() => Promise<boolean>} [saveAnswer] - Resolves to false for an invalid answer, which
 *   blocks `completeStep` but never `skipAllSteps`.
 * @returns {{ name: string, stepNumber: number, stepCount: number, completeStep: Function,
 *   skipAllSteps: Function }}
 */
export function useOnboardingStep(name, saveAnswer = async () => true) {
	const updateProfile = useUpdateProfile();
	const stepIndex = STEPS.findIndex((step) => step.name === name);
	const nextStep = STEPS[stepIndex + 1];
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

	return { name, stepNumber: stepIndex + 1, stepCount: STEPS.length, completeStep, skipAllSteps };
}
