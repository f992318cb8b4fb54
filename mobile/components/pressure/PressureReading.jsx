import { PRESSURE_DROP_PASCALS } from '@fernshade/core/statistics';
import { HOUR_MS, toEpochMs, toEventTime } from '@fernshade/core/time';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getExtent } from '@/components/charts/geometry';
import Sparkline from '@/components/charts/Sparkline';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';

const MIN_TREND_SPAN_PASCALS = 600;
const TIME_LABEL_AGE_MS = 2 * HOUR_MS;
const CHANGE_ICONS = { down: ArrowDownRight, none: ArrowRight, up: ArrowUpRight };

// Rounding would show a fall just under the threshold as 5 hPa.
const truncateToHectopascals = (pascals) => Math.trunc(pascals / 10) / 10;

/** Keeps a calm day from filling the chart's height. */
function getTrendDomain(readings) {
	const [low, high] = getExtent(readings.map(({ pascals }) => pascals));
	const margin = Math.max(0, MIN_TREND_SPAN_PASCALS - (high - low)) / 2;
	return [low - margin, high + margin];
}

function ChangeLine({ icon, tone, children }) {
	return (
		<View className="flex-row items-center gap-1">
			{icon && <Icon as={icon} tone={tone} size={16} />}
			<Text variant="secondary" tone={tone} className="flex-1">
				{children}
			</Text>
		</View>
	);
}

function DailyChange({ change24hPascals, hasDrop }) {
	const { t } = useTranslation('pressure');
	if (change24hPascals === null) return <ChangeLine tone="muted">{t('change.unknown')}</ChangeLine>;
	const hectopascals = truncateToHectopascals(change24hPascals);
	const direction = ['down', 'none', 'up'][Math.sign(hectopascals) + 1];
	return (
		<ChangeLine icon={CHANGE_ICONS[direction]} tone={hasDrop ? 'pain' : 'muted'}>
			{t(`change.${direction}`, { hectopascals: Math.abs(hectopascals) })}
		</ChangeLine>
	);
}

export default function PressureReading({
	observedAt,
	pascals,
	change24hPascals,
	dropPascals,
	readings,
}) {
	const { t } = useTranslation('pressure');
	const { clock } = useServices();
	const { isStacked } = useTheme();
	const { formatTime } = useFormatters();
	const observedMs = toEpochMs(observedAt);
	const hasDrop = dropPascals !== null;
	const isDailyChangeDrop = hasDrop && -change24hPascals >= PRESSURE_DROP_PASCALS;

	return (
		<Card accessible role="group" contentClassName="gap-0">
			<Row>
				<View className={isStacked ? 'w-full' : 'flex-1'}>
					<Text variant="secondary" tone="muted">
						{t('title')}
						{hasDrop && (
							<Text variant="secondary" tone="pain">
								{` · ${t('drop.label')}`}
							</Text>
						)}
					</Text>
					<View className="flex-row flex-wrap items-baseline gap-x-1">
						<Text variant="figure">{Math.round(pascals / 100)}</Text>
						<Text variant="secondary" tone="muted">
							{clock.now() - observedMs < TIME_LABEL_AGE_MS
								? t('unit')
								: t('unitAt', { time: formatTime(toEventTime(observedMs)) })}
						</Text>
					</View>
				</View>
				{readings.length > 1 && (
					<Sparkline
						points={readings.map((reading) => ({
							x: toEpochMs(reading.observedAt),
							y: reading.pascals,
						}))}
						yDomain={getTrendDomain(readings)}
						tone="muted"
						markerTone={hasDrop ? 'pain' : 'primary'}
						width={120}
						height={44}
					/>
				)}
			</Row>
			{hasDrop && !isDailyChangeDrop && (
				<ChangeLine icon={ArrowDownRight} tone="pain">
					{t('drop.fromHigh', { hectopascals: truncateToHectopascals(dropPascals) })}
				</ChangeLine>
			)}
			<DailyChange change24hPascals={change24hPascals} hasDrop={isDailyChangeDrop} />
		</Card>
	);
}
