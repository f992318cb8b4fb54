import ListRow from './ListRow';

/** A `ListRow` that is a card of its own, for a `CardList`. */
export default function CardRow(props) {
	return <ListRow className="rounded-xl border border-border bg-card px-3 py-3" {...props} />;
}
