import SearchX from 'lucide-react-native/icons/search-x';
import EmptyState from './EmptyState';
import QueryBoundary from './QueryBoundary';
import Screen from './Screen';

/** Shows that a record's `query` is loading or has failed, or else `missingTexts` (`{ title, description }`). */
export default function MissingRecordScreen({ query, kind, title, missingTexts }) {
	return (
		<Screen kind={kind} title={title}>
			<QueryBoundary query={query}>
				{() => <EmptyState icon={SearchX} {...missingTexts} />}
			</QueryBoundary>
		</Screen>
	);
}
