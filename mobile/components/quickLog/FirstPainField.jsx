import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PainLevelField from '@/components/attacks/PainLevelField';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { setFirstPainLevel } from '@/database/attackWrites';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';

/** Saves the chosen level at once as the attack's first pain point. */
export default function FirstPainField({ attack, storedLevel = null }) {
	const { t } = useTranslation('attacks');
	const writeTracking = useTrackingWrite();
	const [chosenLevel, setChosenLevel] = useState(null);
	const level = chosenLevel ?? storedLevel;
	const isStored = level !== null && level === storedLevel;

	async function saveLevel(newLevel) {
		setChosenLevel(newLevel);
		const { isSaved } = await writeTracking((writer) =>
			setFirstPainLevel(writer, attack, newLevel),
		);
		if (!isSaved) setChosenLevel(null);
	}

	// The indicator keeps its space while hidden, so that the slider does not move.
	const savedIndicator = (
		<View
			aria-hidden={!isStored}
			className="flex-row items-center gap-1"
			style={{ opacity: isStored ? 1 : 0 }}
		>
			<Icon as={Check} tone="muted" size={16} />
			<Text variant="secondary" tone="muted">
				{t('quickLog.saved')}
			</Text>
		</View>
	);
	return (
		<PainLevelField
			label={t('quickLog.painQuestion')}
			accessory={savedIndicator}
			value={level}
			onChange={saveLevel}
		/>
	);
}
