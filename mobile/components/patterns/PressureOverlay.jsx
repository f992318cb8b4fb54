import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { AttackMark, DropMark, PressureLine } from './PressureMarks';
import PressureOverlayChart from './PressureOverlayChart';
import { paginatePressureDays } from './pressureSeries';

const LEGEND_LINE_POINTS = [
	{ x: 1, y: 7 },
	{ x: 13, y: 7 },
];

function LegendEntry({ label, children }) {
	return (
		<View className="max-w-full flex-row items-center gap-1.5">
			<Svg width={14} height={14}>
				{children}
			</Svg>
			<Text variant="caption" tone="muted" className="shrink">
				{label}
			</Text>
		</View>
	);
}

/** Pages through the range, because single days cannot be told apart in a phone-wide year. */
export default function PressureOverlay({ days }) {
	const { t } = useTranslation('patterns');
	const { formatDate } = useFormatters();
	const [chosenPageIndex, setChosenPageIndex] = useState(0);
	const pages = paginatePressureDays(days);
	const pageIndex = Math.min(chosenPageIndex, pages.length - 1);
	const pageDays = pages[pageIndex];
	const dateRange = t('pressure.dateRange', {
		start: formatDate(pageDays[0].date, 'dayMonth'),
		end: formatDate(pageDays.at(-1).date, 'dayMonth'),
	});

	const renderStep = (targetIndex, icon, label) => (
		<IconButton
			variant="plain"
			icon={icon}
			label={label}
			disabled={!pages[targetIndex]}
			onPress={() => setChosenPageIndex(targetIndex)}
		/>
	);
	return (
		<View className="border-b border-border pb-3">
			<View className="-mx-3 flex-row items-center">
				{renderStep(pageIndex + 1, ChevronLeft, t('pressure.earlier'))}
				<Text
					variant="secondary"
					weight="medium"
					aria-live="polite"
					className="flex-1 py-1 text-center"
				>
					{dateRange}
				</Text>
				{renderStep(pageIndex - 1, ChevronRight, t('pressure.later'))}
			</View>
			<PressureOverlayChart days={pageDays} dateRange={dateRange} />
			<View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 pt-2">
				<LegendEntry label={t('pressure.legend.pressure')}>
					<PressureLine points={LEGEND_LINE_POINTS} />
				</LegendEntry>
				<LegendEntry label={t('pressure.legend.attack')}>
					<AttackMark x={7} y={7} />
				</LegendEntry>
				<LegendEntry label={t('pressure.legend.drop')}>
					<DropMark x={7} y={7} />
				</LegendEntry>
			</View>
		</View>
	);
}
