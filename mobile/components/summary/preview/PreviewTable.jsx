import { useWindowDimensions, View } from 'react-native';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { cn } from '@/lib/utils';

// Widths in unscaled text.
const MIN_INLINE_WINDOW_WIDTH = 350;
const COLUMN_WIDTH = 46;
const WIDE_COLUMN_RATIO = 1.6;

/** Splits a value such as "76% (16 of 21)" or "no entries" into its figure and its words. */
const VALUE_PATTERN = /^([\d–]\S*)? ?(.+)?$/;

function Cell({ text, note, style, ...textProps }) {
	return (
		<View style={style}>
			{Boolean(text) && (
				<Text className="text-right" {...textProps}>
					{text}
				</Text>
			)}
			{Boolean(note) && (
				<Text variant="caption" tone="muted" maxScale={1.5} className="text-right">
					{note}
				</Text>
			)}
		</View>
	);
}

/**
 * A table of the view model. The values of `subtitleColumnKey` appear under the row's label. Where
 * label and values do not fit side by side, the values take a line of their own.
 */
export default function PreviewTable({
	table: { columns, rows },
	subtitleColumnKey,
	wideColumnKey,
}) {
	const { textScale } = useTheme();
	const isInline = useWindowDimensions().width / textScale >= MIN_INLINE_WINDOW_WIDTH;
	const subtitleIndex = columns.findIndex(({ key }) => key === subtitleColumnKey);

	function renderCells(getCellProps) {
		const cells = columns.map((column, index) => {
			const ratio = column.key === wideColumnKey ? WIDE_COLUMN_RATIO : 1;
			const style = isInline ? { width: ratio * COLUMN_WIDTH * textScale } : { flex: ratio };
			return (
				index !== subtitleIndex && (
					<Cell key={column.key} style={style} {...getCellProps(column, index)} />
				)
			);
		});
		return <View className="flex-row justify-end">{cells}</View>;
	}

	function renderRow({ key, label, values, variant }) {
		const textProps = {
			variant: 'secondary',
			weight: variant === 'primary' ? 'semibold' : 'regular',
			tone: variant === 'nested' ? 'muted' : 'default',
		};
		const describeValue = (value, index) =>
			[columns[index].label, columns[index].note, value].filter(Boolean).join(' ');
		return (
			<View
				key={key}
				accessible
				role="group"
				aria-label={[label, ...values.map(describeValue)].join(', ')}
				className={cn('border-b border-border py-2', isInline ? 'flex-row' : 'flex-col')}
			>
				<View className={cn(isInline ? 'flex-1' : 'w-full', variant === 'nested' && 'pl-3')}>
					<Text {...textProps}>{label}</Text>
					{subtitleIndex >= 0 && (
						<Text variant="caption" tone="muted">
							{values[subtitleIndex]}
						</Text>
					)}
				</View>
				{values.length > 0 &&
					renderCells((_column, index) => {
						const [, text, note] = values[index].match(VALUE_PATTERN);
						return { text, note, ...textProps };
					})}
			</View>
		);
	}

	return (
		<View className="pb-1">
			<View aria-hidden className="border-b border-border pb-1.5">
				{renderCells(({ label, shortLabel = label, note }) => ({
					text: shortLabel,
					note,
					variant: 'caption',
					tone: 'muted',
					weight: 'medium',
					maxScale: 1.75,
				}))}
			</View>
			{rows.map(renderRow)}
		</View>
	);
}
