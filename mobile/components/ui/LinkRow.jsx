import { router } from 'expo-router';
import ListRow from './ListRow';

/** A `ListRow` that opens the route `href`. A screen reader gets its description as a hint. */
export default function LinkRow({ href, ...props }) {
	return (
		<ListRow
			aria-label={props.title}
			accessibilityHint={props.description}
			onPress={() => router.navigate(href)}
			{...props}
		/>
	);
}
