import { getFontMetrics } from '@/lib/theme';

export default function BrowserTimePicker({
	label,
	value,
	isUnset,
	onChange,
	theme: { colors, textScale },
}) {
	return (
		<input
			type="time"
			aria-label={label}
			value={isUnset ? '' : value}
			onChange={(event) => event.target.value && onChange(event.target.value)}
			style={{
				minHeight: 48,
				maxWidth: '100%',
				padding: '8px 14px',
				border: `1px solid ${colors.border}`,
				borderRadius: 12,
				background: colors.card,
				color: colors.foreground,
				font: `500 ${getFontMetrics('body', textScale).fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
			}}
		/>
	);
}
