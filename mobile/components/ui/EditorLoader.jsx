import { useState } from 'react';
import MissingRecordScreen from './MissingRecordScreen';

/**
 * Renders `children(data)` with the first data of a tracking query, so that a later write or sync
 * cannot reset the form. `missingTexts` (`{ title, description }`) is shown when the data is null.
 */
export default function EditorLoader({ query, title, missingTexts, children }) {
	const [initialData, setInitialData] = useState(null);
	if (initialData) return children(initialData);
	if (query.data) setInitialData(query.data);
	return (
		<MissingRecordScreen query={query} kind="sheet" title={title} missingTexts={missingTexts} />
	);
}
