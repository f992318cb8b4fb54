import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import EmptyState from './EmptyState';
import QueryBoundary from './QueryBoundary';
import Screen from './Screen';

/**
 * Renders `children(data)` with the first data of a tracking query, so that a later write or sync
 * cannot reset the form. `missingTexts` (`{ title, description }`) is shown when the data is null.
 */
export default function EditorLoader({ query, title, missingTexts, children }) {
	const [initialData, setInitialData] = useState(null);
	if (initialData) return children(initialData);
	if (query.data) setInitialData(query.data);
	return (
		<Screen kind="sheet" title={title}>
			<QueryBoundary query={query}>
				{() => <EmptyState icon={SearchX} {...missingTexts} />}
			</QueryBoundary>
		</Screen>
	);
}
