import { getLocalDate } from '@fernshade/core/time';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ListRow from '@/components/ui/ListRow';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { rateDose } from '@/database/doseWrites';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import { cn } from '@/lib/utils';
import HelpedControl from './HelpedControl';

/** An attack's doses as the rows of a card. Each opens its editor and saves its rating at once. */
export default function RatedDoseList({ attack, doses }) {
	const { t } = useTranslation('medications');
	const { isStacked } = useTheme();
	const { formatDateTime, formatMedication, formatTime } = useFormatters();
	const writeTracking = useTrackingWrite();

	return doses.map((dose, index) => {
		const name = formatMedication(dose);
		const isOnStartDate = getLocalDate(dose.takenAt) === getLocalDate(attack.startAt);
		const time = isOnStartDate ? formatTime(dose.takenAt) : formatDateTime(dose.takenAt);
		return (
			<View key={dose.id} className={cn('border-border pb-3', index > 0 && 'border-t')}>
				<ListRow
					title={name}
					value={time}
					trailingIcon={isStacked ? null : undefined}
					aria-label={t('dose.editLabel', { name, time })}
					onPress={() => router.navigate(`/dose-editor?id=${dose.id}`)}
					className="min-h-11 py-2"
				/>
				<View className={isStacked ? 'gap-1 px-4' : 'flex-row items-center gap-3 px-4'}>
					<Text variant="secondary" tone="muted">
						{t('rating.helped')}
					</Text>
					<HelpedControl
						label={t('rating.question', { name })}
						value={dose.helped}
						onChange={(helped) => writeTracking((writer) => rateDose(writer, dose, helped))}
						className={isStacked ? '' : 'flex-1'}
					/>
				</View>
			</View>
		);
	});
}
