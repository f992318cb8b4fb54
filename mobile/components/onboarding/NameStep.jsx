import { useWatch } from 'react-hook-form';
import DisplayNameField from '@/components/settings/DisplayNameField';
import { useDisplayNameForm } from '@/components/settings/useDisplayNameForm';
import StepScreen from './StepScreen';
import { useOnboardingStep } from './useOnboardingStep';

export default function NameStep() {
	const { control, saveName } = useDisplayNameForm();
	const step = useOnboardingStep('name', saveName);
	const displayName = useWatch({ control, name: 'displayName' });
	return (
		<StepScreen step={step} isAnswered={displayName.trim() !== ''}>
			<DisplayNameField control={control} enterKeyHint="next" onSubmitEditing={step.completeStep} />
		</StepScreen>
	);
}
