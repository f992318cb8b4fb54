import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import StepHeader from './StepHeader';
import StepIllustration from './StepIllustration';

/** The shell of a `step` from `useOnboardingStep`. Its main button offers to skip until `isAnswered`. */
export default function StepScreen({ step, isAnswered, scrollRef, children }) {
	const { t } = useTranslation('onboarding');
	const { isStacked } = useTheme();
	const { name, stepNumber, stepCount, completeStep, skipAllSteps } = step;
	const continueLabel = t(stepNumber < stepCount ? 'continue' : 'finish');

	const description = (
		<Text variant={isStacked ? 'secondary' : 'body'} tone="muted">
			{t(`${name}.description`)}
		</Text>
	);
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
		<Screen contentClassName="gap-4 pt-2" footer={footer} scrollRef={scrollRef}>
			<StepHeader stepNumber={stepNumber} stepCount={stepCount} />
			{!isStacked && <StepIllustration name={name} />}
			<View className="gap-2">
				<Text role="heading" aria-level={1} variant={isStacked ? 'title' : 'figure'}>
					{t(`${name}.title`)}
				</Text>
				{!isStacked && description}
			</View>
			{children}
			{/* With large text the description would push the control out of view. */}
			{isStacked && description}
		</Screen>
	);
}
