import { useWatch } from 'react-hook-form';
import DisplayNameField from '@/components/settings/DisplayNameField';
import { useDisplayNameForm } from '@/components/settings/useDisplayNameForm';
import StepScreen from './StepScreen';

export default function NameStep() {
	const { control, saveName } = useDisplayNameForm();
	const displayName = useWatch({ control, name: 'displayName' });
	return (
		<StepScreen name="name" isAnswered={displayName.trim() !== ''} saveAnswer={saveName}>
			<DisplayNameField control={control} onSubmitEditing={saveName} />
		</StepScreen>
	);
}
