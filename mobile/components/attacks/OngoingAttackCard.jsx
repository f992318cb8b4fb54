import { MAX_PAIN_LEVEL } from '@fernshade/core/records';
import { compareEventTimes, toEpochMs } from '@fernshade/core/time';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Sparkline from '@/components/charts/Sparkline';
import TookMedicationButton from '@/components/doses/TookMedicationButton';
import ButtonRow from '@/components/ui/ButtonRow';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { addPainPoint } from '@/database/attackWrites';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import EndAttackButton from './EndAttackButton';
import PainKeypad from './PainKeypad';
import { describePainLevel } from './painLevels';

// In a narrower window, a second icon would wrap End attack onto a row of its own.
const MIN_TWO_ICON_WIDTH = 390;

function LatestEvents({ painPoints, doses, now }) {
	const { t } = useTranslation('attacks');
	const { isStacked } = useTheme();
	const { formatElapsed, formatMedication } = useFormatters();
	const painPoint = painPoints.at(-1);
	const dose = doses.at(-1);
	const describeEvent = (text, at) => `${text}, ${formatElapsed(compareEventTimes(now, at))}`;

	return (
		<View>
			<View className="min-h-9 flex-row items-center gap-2">
				{painPoint && (
					<Text variant="figure" tone="pain">
						{painPoint.level}
					</Text>
				)}
				<Text variant="secondary" tone="muted" className="flex-1">
					{painPoint
						? describeEvent(describePainLevel(painPoint.level), painPoint.at)
						: t('pain.noneYet')}
				</Text>
				{painPoints.length > 1 && !isStacked && (
					<Sparkline
						points={painPoints.map(({ at, level }) => ({ x: toEpochMs(at), y: level }))}
						yDomain={[0, MAX_PAIN_LEVEL]}
					/>
				)}
			</View>
			{dose && (
				<Text variant="secondary" tone="muted" numberOfLines={isStacked ? undefined : 2}>
					{describeEvent(formatMedication(dose), dose.takenAt)}
				</Text>
			)}
		</View>
	);
}

export default function OngoingAttackCard({ attack, painPoints, doses, now, onTookMedication }) {
	const { t } = useTranslation('attacks');
	const { formatDuration } = useFormatters();
	const writeTracking = useTrackingWrite();
	const { width } = useWindowDimensions();

	function handlePainLevel(level) {
		writeTracking((writer) => addPainPoint(writer, attack, level), {
			undoMessage: t('pain.added', { level }),
		});
	}

	return (
		<ListGroup>
			<ListRow
				title={t('ongoing.title')}
				titleWeight="semibold"
				value={formatDuration(compareEventTimes(now, attack.startAt))}
				onPress={() => router.navigate(`/attacks/${attack.id}`)}
				className="min-h-11 py-2"
			/>
			<View className="gap-3 px-4 pb-4 pt-2">
				<LatestEvents painPoints={painPoints} doses={doses} now={now} />
				<PainKeypad onSelect={handlePainLevel} />
				<ButtonRow>
					<TookMedicationButton hasIcon={width >= MIN_TWO_ICON_WIDTH} onPress={onTookMedication} />
					<EndAttackButton variant="accent" attack={attack} />
				</ButtonRow>
			</View>
		</ListGroup>
	);
}
