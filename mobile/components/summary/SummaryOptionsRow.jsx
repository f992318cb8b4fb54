import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';
import { useProfile } from '@/hooks/useProfile';
import SummaryOptionsSheet from './SummaryOptionsSheet';

/** Says what the page includes, and opens the sheet that changes it. */
export default function SummaryOptionsRow({ options }) {
	const { t } = useTranslation('summary');
	const { cycleTracking } = useProfile();
	const [isEditing, setIsEditing] = useState(false);
	const descriptionKeys = [
		options.printedName ? 'withName' : 'withoutName',
		options.includeNotes ? 'withNotes' : 'withoutNotes',
		...(cycleTracking ? [options.includeCycle ? 'withCycle' : 'withoutCycle'] : []),
		`paperSizes.${options.paperSize}`,
	];
	return (
		<>
			<ListRow
				icon={SlidersHorizontal}
				title={t('options.title')}
				description={descriptionKeys.map((key) => t(`options.${key}`)).join(' · ')}
				onPress={() => setIsEditing(true)}
			/>
			{isEditing && <SummaryOptionsSheet options={options} onClose={() => setIsEditing(false)} />}
		</>
	);
}
