import { Children } from 'react';
import { View } from 'react-native';
import Card from './Card';
import Text from './Text';

/** Rows on one card, with dividers, under an optional title and above an optional footnote. */
export default function ListGroup({ title, footnote, children }) {
	return (
		<View className="gap-2">
			{Boolean(title) && (
				<Text role="heading" aria-level={2} variant="label" className="pt-2">
					{title}
				</Text>
			)}
			<Card contentClassName="gap-0 p-0">
				{Children.toArray(children).map((child, index) => (
					<View key={child.key} className={index > 0 ? 'border-t border-border' : 'border-border'}>
						{child}
					</View>
				))}
			</Card>
			{Boolean(footnote) && (
				<Text variant="secondary" tone="muted">
					{footnote}
				</Text>
			)}
		</View>
	);
}
