import { View } from 'react-native';
import Text from './Text';

/** Lists distinct texts. `variant` and `selectable` are those of `Text`. */
export default function BulletList({ items, variant, selectable }) {
	return (
		<View role="list" className="gap-2.5">
			{items.map((item) => (
				<View key={item} role="listitem" className="flex-row gap-2.5">
					<Text aria-hidden variant={variant} tone="primary">
						•
					</Text>
					<Text variant={variant} selectable={selectable} className="min-w-0 flex-1">
						{item}
					</Text>
				</View>
			))}
		</View>
	);
}
