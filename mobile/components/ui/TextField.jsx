import { Platform, TextInput } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { getFontMetrics } from '@/lib/theme';
import { cn } from '@/lib/utils';
import Field from './Field';

/**
 * It has no `maxLength`, which would cut pasted text: a schema reports the limit instead. A
 * multiline field grows with its text; one with a maximum height needs `scrollEnabled`.
 */
export default function TextField({ label, hint, error, value, onChange, className, ...props }) {
	const { colors, colorScheme, textScale } = useTheme();
	return (
		<Field label={label} hint={hint} error={error}>
			<TextInput
				aria-label={label}
				aria-invalid={Boolean(error)}
				value={value ?? ''}
				onChangeText={onChange}
				allowFontScaling={false}
				keyboardAppearance={colorScheme}
				placeholderTextColor={colors.mutedForeground}
				cursorColor={colors.primary}
				selectionColor={Platform.select({ ios: colors.primary })}
				selectionHandleColor={colors.primary}
				// iOS keeps the caret above the keyboard only if the field itself does not scroll.
				scrollEnabled={false}
				textAlignVertical={props.multiline ? 'top' : 'center'}
				style={{ color: colors.foreground, fontSize: getFontMetrics('body', textScale).fontSize }}
				className={cn(
					'rounded-xl border bg-card px-4 py-3 web:outline-none',
					props.multiline ? 'min-h-24' : 'min-h-12',
					error ? 'border-destructive focus:border-2' : 'border-border focus:border-primary',
					className,
				)}
				{...props}
			/>
		</Field>
	);
}
