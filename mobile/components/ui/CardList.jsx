import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

const CardGap = () => <View className="h-2.5" />;
const getItemId = (item) => item.id;

/** A virtualized list of cards with the screen's gutters. With a `floatingButton` it scrolls clear of it. */
export default function CardList({ floatingButton, ...props }) {
	return (
		<>
			<FlashList
				keyExtractor={getItemId}
				ItemSeparatorComponent={CardGap}
				// New rows are inserted at the top and must become visible there.
				maintainVisibleContentPosition={{ disabled: true }}
				drawDistance={250}
				// Each batch of the first render is a layout pass; this many rows fill a screen in one.
				overrideProps={{ initialDrawBatchSize: 5 }}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={{
					paddingHorizontal: 16,
					paddingTop: 4,
					paddingBottom: floatingButton ? 88 : 16,
				}}
				{...props}
			/>
			{floatingButton}
		</>
	);
}
