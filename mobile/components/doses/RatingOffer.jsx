import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { markDosesAsked, rateDose } from '@/database/doseWrites';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import { startTapGuard } from '@/stores/tapGuardStore';
import HelpedControl from './HelpedControl';

/** Asks about the first of `doses`. Skip dismisses all of them for good. */
export default function RatingOffer({ doses, lastDoseId, now }) {
	const { t } = useTranslation('medications');
	const { isStacked } = useTheme();
	const { formatDay, formatMedication, formatTime } = useFormatters();
	const writeTracking = useTrackingWrite();
	const [dose] = doses;
	const name = formatMedication(dose);

	function handleRating(helped) {
		startTapGuard();
		writeTracking((writer) => rateDose(writer, dose, helped), { undoMessage: t('rating.saved') });
	}

	function handleSkip() {
		startTapGuard();
		writeTracking((writer) => markDosesAsked(writer, doses));
	}

	return (
		<View className="gap-1.5 px-4 pb-3 pt-2">
			<Text variant="secondary" tone="muted">
				{dose.id === lastDoseId
					? t('rating.lastDoseQuestion')
					: t('rating.datedQuestion', {
							name,
							day: formatDay(dose.takenAt, now),
							time: formatTime(dose.takenAt),
						})}
			</Text>
			<Row isMirrored>
				<HelpedControl
					label={t('rating.question', { name })}
					onChange={handleRating}
					className={isStacked ? 'w-full' : 'flex-1'}
				/>
				<Button
					variant="link"
					size="small"
					tone="muted"
					label={t('rating.skip')}
					onPress={handleSkip}
				/>
			</Row>
		</View>
	);
}
