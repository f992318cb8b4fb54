import { getPeakPain } from '@fernshade/core/statistics';
import { compareEventTimes, getLocalDate } from '@fernshade/core/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';

function Figure({ label, value, note, tone }) {
	const { isStacked } = useTheme();
	return (
		<View
			accessible
			role="group"
			aria-label={[label, value, note].filter(Boolean).join(' ')}
			className={isStacked ? 'min-w-[45%] max-w-full' : ''}
		>
			<Text variant="secondary" tone="muted">
				{label}
			</Text>
			<Text variant="heading" tone={tone}>
				{value}
			</Text>
			{note && (
				<Text variant="caption" tone="muted">
					{note}
				</Text>
			)}
		</View>
	);
}

export default function AttackFiguresCard({ attack: { startAt, endAt }, painPoints, now }) {
	const { t } = useTranslation('attacks');
	const { formatDate, formatDuration, formatTime } = useFormatters();
	const spansDays = endAt !== null && getLocalDate(endAt) !== getLocalDate(startAt);
	const getDateNote = (eventTime) => spansDays && formatDate(eventTime, 'dayMonth');
	return (
		<Card contentClassName="flex-row flex-wrap justify-between gap-x-4">
			<Figure label={t('fields.startAt')} value={formatTime(startAt)} note={getDateNote(startAt)} />
			<Figure
				label={t('fields.endAt')}
				value={endAt ? formatTime(endAt) : t('detail.notEnded')}
				note={getDateNote(endAt)}
			/>
			<Figure
				label={t(endAt ? 'detail.lasted' : 'detail.soFar')}
				value={formatDuration(compareEventTimes(endAt ?? now, startAt))}
			/>
			<Figure label={t('detail.peak')} value={String(getPeakPain(painPoints) ?? '–')} tone="pain" />
		</Card>
	);
}
