import { View } from 'react-native';
import { cn } from '@/lib/utils';
import Row from './Row';
import Text from './Text';

/** A grouped surface with an optional header strip and footer. `contentClassName="p-0"` suits rows. */
export default function Card({
	title,
	headerAccessory,
	footer,
	className,
	contentClassName,
	children,
	...props
}) {
	return (
		<View
			className={cn('overflow-hidden rounded-xl border border-border bg-card', className)}
			{...props}
		>
			{Boolean(title) && (
				<Row className="min-h-11 border-b border-border px-4">
					<Text role="heading" aria-level={2} variant="heading" className="shrink py-2.5">
						{title}
					</Text>
					{headerAccessory}
				</Row>
			)}
			<View className={cn('gap-2.5 px-4 py-3', contentClassName)}>{children}</View>
			{footer && (
				<Row isMirrored className="min-h-11 border-t border-border px-4">
					{footer}
				</Row>
			)}
		</View>
	);
}
