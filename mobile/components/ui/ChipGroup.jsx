import { View } from 'react-native';
import Field from './Field';

/** Wraps chips or tags under an optional label. */
export default function ChipGroup({ label, error, children, ...props }) {
	return (
		<Field label={label} error={error}>
			<View role="group" aria-label={label} className="flex-row flex-wrap gap-2" {...props}>
				{children}
			</View>
		</Field>
	);
}
