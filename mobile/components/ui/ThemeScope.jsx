import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';

/** Defines the palette's variables, which classes such as `bg-card` read, for its descendants. */
export default function ThemeScope(props) {
	const { colors } = useTheme();
	const variables = useMemo(
		() =>
			vars(Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color]))),
		[colors],
	);
	return <View style={variables} {...props} />;
}
