import { getMedicationKey } from '@fernshade/core/catalogs';
import { removeDuplicates } from '@fernshade/core/collections';
import { compareEventTimes } from '@fernshade/core/time';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '@/components/ui/Chip';
import ChipGroup from '@/components/ui/ChipGroup';
import Field from '@/components/ui/Field';
import { loadQuickLogMedications } from '@/database/doseRepository';
import { toggleAttackDose } from '@/database/doseWrites';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import { describeError } from '@/lib/describeError';
import { hideToast } from '@/stores/toastStore';
import { useDoseSheet } from './useDoseSheet';

const MAX_USUAL_CHIP_COUNT = 3;

/** Quick Log's medications: one tap logs a dose, and a second removes it, with Undo. */
export default function DoseChips({ attack, doses }) {
	const { t } = useTranslation('medications');
	const { formatElapsed, formatMedication } = useFormatters();
	const writeTracking = useTrackingWrite();
	const [doseSheet, openDoseSheet] = useDoseSheet();
	const { data, error, isPending } = useTrackingQuery(loadQuickLogMedications, {
		attackId: attack.id,
	});
	const { usualMedications = [], earlierDose, now } = data ?? {};

	const acuteMedications = usualMedications.filter(({ isAcute }) => isAcute);
	const options = removeDuplicates(
		[...acuteMedications.slice(0, MAX_USUAL_CHIP_COUNT), ...doses],
		getMedicationKey,
	);
	const takenKeys = doses.map(getMedicationKey);
	const isTaken = (medication) => takenKeys.includes(getMedicationKey(medication));
	const hint =
		earlierDose &&
		t('dose.alreadyLogged', {
			name: formatMedication(earlierDose),
			elapsed: formatElapsed(compareEventTimes(now, earlierDose.takenAt)),
		});
	const triggerLabels =
		options.length === 0
			? { label: t('dose.took') }
			: { label: t('dose.more'), 'aria-label': t('dose.moreLabel') };

	function toggleDose(medication) {
		// The Undo of a removal would duplicate a dose that is logged again.
		hideToast();
		writeTracking((writer) => toggleAttackDose(writer, attack, medication), {
			undoMessage: isTaken(medication) ? t('dose.deleted') : undefined,
		});
	}

	return (
		<Field hint={hint} error={error && describeError(error)}>
			<ChipGroup label={t('medication')}>
				{options.map((medication) => (
					<Chip
						key={getMedicationKey(medication)}
						label={formatMedication(medication)}
						isSelected={isTaken(medication)}
						onPress={() => toggleDose(medication)}
					/>
				))}
				{/* The label depends on the query, so only the chip's height is reserved meanwhile. */}
				{isPending ? (
					<View className="h-11" />
				) : (
					<Chip icon={Plus} onPress={openDoseSheet} {...triggerLabels} />
				)}
			</ChipGroup>
			{doseSheet}
		</Field>
	);
}
