import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import LegendEntry from '@/components/charts/LegendEntry';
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

function PressureLegend() {
	const { t } = useTranslation('patterns');
	const symbols = {
		pressure: <PressureLine points={LEGEND_LINE_POINTS} />,
		attack: <AttackMark x={7} y={7} />,
		drop: <DropMark x={7} y={7} />,
	};
	return (
		<View aria-hidden className="flex-row flex-wrap gap-x-4 pt-2">
			{Object.entries(symbols).map(([key, symbol]) => (
				<LegendEntry key={key} label={t(`pressure.legend.${key}`)}>
					<Svg width={14} height={14}>
						{symbol}
					</Svg>
				</LegendEntry>
			))}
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
			<PressureLegend />
		</View>
	);
}
