import { useState } from 'react';
import RepeatedTapGuard from '@/components/ui/RepeatedTapGuard';

/** Absorbs the rest of a double tap on the last step's button, whose position Log attack takes. */
export default function OnboardingExitGuard({ isOnboarding }) {
	const [wasOnboarding, setWasOnboarding] = useState(false);
	if (isOnboarding && !wasOnboarding) setWasOnboarding(true);
	return wasOnboarding && !isOnboarding && <RepeatedTapGuard />;
}
