import { useTheme } from '@/context/ThemeContext';
import { getToneColor } from '@/lib/theme';

const ICON_STYLE = { flexShrink: 0 };

/** A decorative Lucide icon. It grows a little with the text unless `isFixedSize` is set. */
export default function Icon({
	as: LucideIcon,
	tone = 'default',
	size = 20,
	isFixedSize,
	...props
}) {
	const { colors, textScale } = useTheme();
	return (
		<LucideIcon
			aria-hidden
			color={getToneColor(colors, tone)}
			size={isFixedSize ? size : Math.round(size * (0.7 + 0.3 * textScale))}
			strokeWidth={1.75}
			style={ICON_STYLE}
			{...props}
		/>
	);
}
