import ImportAttackEndStep from './ImportAttackEndStep';
import ImportDateOrderStep from './ImportDateOrderStep';
import ImportFailureStep from './ImportFailureStep';
import ImportPreviewStep from './ImportPreviewStep';
import ImportResultStep from './ImportResultStep';
import ImportStartStep from './ImportStartStep';
import { useImport } from './useImport';

const STEP_COMPONENTS = {
	start: ImportStartStep,
	failure: ImportFailureStep,
	dateOrder: ImportDateOrderStep,
	attackEnd: ImportAttackEndStep,
	preview: ImportPreviewStep,
	result: ImportResultStep,
};

export default function ImportScreen() {
	const importState = useImport();
	const Step = STEP_COMPONENTS[importState.step.name];
	return <Step key={importState.step.promptIndex} {...importState} />;
}
