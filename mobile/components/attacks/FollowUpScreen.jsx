import { RECORD_FIELDS } from '@fernshade/core/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FollowUpDosesCard from '@/components/doses/FollowUpDosesCard';
import Button from '@/components/ui/Button';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import TextField from '@/components/ui/TextField';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { findInputError } from '@/lib/describeIssue';
import { goBack } from '@/lib/navigation';
import DisabilityField from './DisabilityField';
import { useAttackAutosave } from './useAttackAutosave';

const getNoteError = (helpedNote) => findInputError(RECORD_FIELDS.attack.helpedNote, helpedNote);

export default function FollowUpScreen({ attack: storedAttack, doses }) {
	const { t } = useTranslation('attacks');
	const [attack, saveChanges] = useAttackAutosave(storedAttack);
	const [typedNote, setTypedNote] = useState(attack.helpedNote);
	useDiscardGuard(typedNote !== attack.helpedNote);

	function handleNoteChange(helpedNote) {
		setTypedNote(helpedNote);
		if (!getNoteError(helpedNote)) saveChanges({ helpedNote });
	}

	return (
		<Screen
			kind="sheet"
			title={t('followUp.title')}
			footer={<Button label={t('done')} onPress={goBack} />}
		>
			<Text variant="secondary" tone="muted">
				{t('followUp.description')}
			</Text>
			<FollowUpDosesCard attack={attack} doses={doses} />
			<DisabilityField
				value={attack.disabilityLevel}
				onChange={(disabilityLevel) => saveChanges({ disabilityLevel })}
			/>
			<TextField
				multiline
				label={t('fields.helpedNote')}
				placeholder={t('fields.helpedNotePlaceholder')}
				value={typedNote}
				error={getNoteError(typedNote)}
				onChange={handleNoteChange}
			/>
		</Screen>
	);
}
