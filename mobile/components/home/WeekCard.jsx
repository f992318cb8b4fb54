import { countDaysBetween } from '@fernshade/core/time';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import Pressable from '@/components/ui/Pressable';
import Text from '@/components/ui/Text';
import { setAttackFreeDay } from '@/database/homeRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import { cn } from '@/lib/utils';

const STATUS_CLASS_NAMES = {
	attack: 'border-pain bg-pain',
	attack_free: 'border-muted bg-muted',
	no_entry: 'border-border bg-card',
};

function DayButton({ day: { date, status, peakPain }, isToday, onPress }) {
	const { t } = useTranslation('home');
	const { formatDate } = useFormatters();
	const description = t(peakPain === null ? `week.statuses.${status}` : 'week.peakPain', {
		peakPain,
	});
	return (
		<Pressable
			role="button"
			aria-label={`${formatDate(date, 'long')}: ${description}`}
			onPress={onPress}
			className="flex-1 items-center gap-1 active:opacity-70"
		>
			<View
				className={cn(
					'h-[34px] w-[34px] items-center justify-center rounded-full border',
					STATUS_CLASS_NAMES[status],
					isToday && status === 'no_entry' && 'border-foreground',
				)}
			>
				{status === 'attack_free' && <Icon as={Check} tone="primary" size={18} isFixedSize />}
				{status === 'attack' && peakPain === null && (
					<Icon as={Zap} tone="background" size={16} isFixedSize />
				)}
				{peakPain !== null && (
					<Text variant="label" tone="background" maxScale={1.4}>
						{peakPain}
					</Text>
				)}
			</View>
			<Text
				variant="caption"
				tone={isToday ? 'default' : 'muted'}
				weight={isToday ? 'semibold' : 'regular'}
			>
				{formatDate(date, 'weekdayInitial')}
			</Text>
		</Pressable>
	);
}

/** The last seven days. Tapping a day opens its attack, or toggles "no attack" on a day without one. */
export default function WeekCard({ days, lastAttackDate }) {
	const { t } = useTranslation('home');
	const { formatDay } = useFormatters();
	const writeTracking = useTrackingWrite();
	const today = days.at(-1);

	function handleDayPress({ date, status, attackIds }) {
		if (status === 'attack')
			return router.navigate(
				attackIds.length > 1 ? `/history?date=${date}` : `/attacks/${attackIds[0]}`,
			);
		const isAttackFree = status === 'no_entry';
		return writeTracking((writer) => setAttackFreeDay(writer, date, isAttackFree), {
			undoMessage: t(isAttackFree ? 'week.marked' : 'week.cleared', {
				day: formatDay(date, today.date),
			}),
		});
	}

	const footer = (
		<>
			<Text variant="secondary" tone="muted" className="shrink py-2">
				{lastAttackDate
					? t('week.lastAttack', {
							count: Math.max(0, countDaysBetween(lastAttackDate, today.date)),
						})
					: t('week.title')}
			</Text>
			{today.status === 'no_entry' && (
				<Button
					variant="link"
					size="small"
					label={t('week.noAttackToday')}
					onPress={() => handleDayPress(today)}
				/>
			)}
		</>
	);
	return (
		<Card contentClassName="flex-row gap-0 px-2" footer={footer}>
			{days.map((day) => (
				<DayButton
					key={day.date}
					day={day}
					isToday={day === today}
					onPress={() => handleDayPress(day)}
				/>
			))}
		</Card>
	);
}
