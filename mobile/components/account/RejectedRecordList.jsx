import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetShownRecordType } from '@/components/cycle/useGetShownRecordType';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import QueryBoundary from '@/components/ui/QueryBoundary';
import { getRecordTime } from '@/database/recordRows';
import { listRejectedEntries } from '@/database/syncRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';

const MAX_ROW_COUNT = 10;

const ROUTE_BUILDERS = {
	attack: ({ id }) => `/attacks/${id}`,
	painPoint: ({ attackId }) => `/attacks/${attackId}`,
	medicationDose: ({ id }) => `/dose-editor?id=${id}`,
	earlySign: ({ id }) => `/early-sign?id=${id}`,
	cycleEntry: () => '/cycle',
	checkInSchedule: () => '/check-ins',
	medication: () => '/medications',
};

const loadRejectedEntries = (reader) => listRejectedEntries(reader, MAX_ROW_COUNT);

function RejectedRecordRow({ record, rejection }) {
	const { t } = useTranslation('account');
	const { formatDate } = useFormatters();
	const type = useGetShownRecordType()(record.type);
	const typeName = t(`rejected.types.${type}`);
	const time = getRecordTime(record);
	const route = record.deleted ? undefined : ROUTE_BUILDERS[type]?.(record);
	const detail = record.deleted ? t('rejected.deletion') : time && formatDate(time, 'dayMonthYear');
	return (
		<ListRow
			title={detail ? `${typeName} · ${detail}` : typeName}
			description={t([`rejected.reasons.${rejection.code}`, 'rejected.reasons.unknown'])}
			onPress={route && (() => router.navigate(route))}
		/>
	);
}

export default function RejectedRecordList({ rejectedCount }) {
	const { t } = useTranslation('account');
	// A rejection changes no record, so the count in the query key triggers the reload.
	const query = useTrackingQuery(loadRejectedEntries, { rejectedCount });
	return (
		<QueryBoundary query={query}>
			{(entries) => (
				<ListGroup title={t('rejected.title')} footnote={t('rejected.footnote')}>
					{entries.map((entry) => (
						<RejectedRecordRow key={entry.record.id} {...entry} />
					))}
					{rejectedCount > MAX_ROW_COUNT && (
						<ListRow
							tone="muted"
							title={t('rejected.more', { count: rejectedCount - MAX_ROW_COUNT })}
						/>
					)}
				</ListGroup>
			)}
		</QueryBoundary>
	);
}
