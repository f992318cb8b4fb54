import { useEffect, useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import DisplayNameField from '@/components/settings/DisplayNameField';
import { useDisplayNameForm } from '@/components/settings/useDisplayNameForm';
import StepScreen from './StepScreen';
import { useOnboardingStep } from './useOnboardingStep';

export default function NameStep() {
	const { control, saveName } = useDisplayNameForm();
	const step = useOnboardingStep('name', saveName);
	const displayName = useWatch({ control, name: 'displayName' });
	const isAnswered = displayName.trim() !== '';
	const errorMessage = useFormState({ control }).errors.displayName?.message;
	const scrollRef = useRef(null);
	const fieldOffsetRef = useRef(0);

	// On a small phone the keyboard leaves no room for both the introduction and the field.
	useEffect(() => {
		const scrollToField = () =>
			scrollRef.current.scrollTo({ y: fieldOffsetRef.current, animated: false });
		if (errorMessage) scrollToField();
		const subscription = Keyboard.addListener('keyboardDidShow', scrollToField);
		return () => subscription.remove();
	}, [errorMessage]);

	function saveFieldOffset(event) {
		fieldOffsetRef.current = event.nativeEvent.layout.y;
	}

	return (
		<StepScreen step={step} isAnswered={isAnswered} scrollRef={scrollRef}>
			<View onLayout={saveFieldOffset}>
				<DisplayNameField
					control={control}
					enterKeyHint="next"
					onSubmitEditing={step.completeStep}
				/>
			</View>
		</StepScreen>
	);
}
