import { View } from 'react-native';
import LegendEntry from '@/components/charts/LegendEntry';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { getToneColor } from '@/lib/theme';
import { getShadeStyles } from './shadeStyles';

const MAX_CELL_TEXT_SCALE = 1.35;
const MARK_CLASS_NAMES = {
	hasAcuteMedication: 'h-[5px] w-[5px] rounded-full',
	isPeriodDay: 'h-0.5 w-3.5 rounded-full',
};

function DayCell({ cell, shadeStyle: { tone, ...boxStyle } }) {
	const markStyle = { backgroundColor: getToneColor(useTheme().colors, tone) };
	return (
		<View className="h-8 items-center justify-center rounded-md border" style={boxStyle}>
			<Text variant="caption" tone={tone} maxScale={MAX_CELL_TEXT_SCALE}>
				{cell.dayNumber}
				{cell.isFromUnendedAttack && '*'}
			</Text>
			{cell.hasAcuteMedication && (
				<View
					className={`absolute right-[3px] top-[3px] ${MARK_CLASS_NAMES.hasAcuteMedication}`}
					style={markStyle}
				/>
			)}
			{cell.isPeriodDay && (
				<View className={`absolute bottom-1 ${MARK_CLASS_NAMES.isPeriodDay}`} style={markStyle} />
			)}
		</View>
	);
}

function WeekRow({ items, renderItem }) {
	return (
		<View className="flex-row gap-[3px]">
			{items.map((item, index) => (
				<View key={index} className="flex-1">
					{item !== null && renderItem(item)}
				</View>
			))}
		</View>
	);
}

function Legend({ entries, shadeStyles }) {
	function renderSymbol(key) {
		if (key in MARK_CLASS_NAMES)
			return <View className={`bg-foreground ${MARK_CLASS_NAMES[key]}`} />;
		const { tone, ...boxStyle } = shadeStyles[key];
		return <View className="h-3.5 w-3.5 rounded border" style={boxStyle} />;
	}
	return (
		<View aria-hidden className="flex-row flex-wrap gap-x-3.5 gap-y-1">
			{entries.map(({ key, label }) => (
				<LegendEntry key={key} label={label}>
					{renderSymbol(key)}
				</LegendEntry>
			))}
		</View>
	);
}

export default function PreviewCalendars({ calendars: { months, weekdayLabels, legend } }) {
	const shadeStyles = getShadeStyles(useTheme().colors);
	const renderWeekday = (label) => (
		<Text variant="caption" tone="muted" maxScale={MAX_CELL_TEXT_SCALE} className="text-center">
			{label}
		</Text>
	);
	const renderCell = (cell) => <DayCell cell={cell} shadeStyle={shadeStyles[cell.shade]} />;
	return (
		<View className="gap-3.5">
			<Legend entries={legend} shadeStyles={shadeStyles} />
			{months.map(({ month, title, description, weeks }) => (
				<View key={month} accessible role="img" aria-label={description} className="gap-[3px]">
					<Text variant="secondary" weight="semibold">
						{title}
					</Text>
					<WeekRow items={weekdayLabels} renderItem={renderWeekday} />
					{weeks.map((week, index) => (
						<WeekRow key={index} items={week} renderItem={renderCell} />
					))}
				</View>
			))}
		</View>
	);
}
