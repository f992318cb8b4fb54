import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { startPeriod } from '@/database/cycleRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';

/** Opens a period's editor. */
export const openPeriodEditor = ({ id }) => router.navigate(`/period-editor?id=${id}`);

/** Returns the one-tap writes of the Cycle screen, each of which offers Undo. */
export function usePeriodActions() {
	const { t } = useTranslation('cycle');
	const { formatDate } = useFormatters();
	const writeTracking = useTrackingWrite();
	const writeDate = (messageKey, date, operation) =>
		writeTracking(operation, {
			undoMessage: t(messageKey, { date: formatDate(date, 'dayMonth') }),
		});

	return {
		markStart: (date) => writeDate('marked.start', date, (writer) => startPeriod(writer, date)),
		moveStart: ({ id }, startDate) =>
			writeDate('marked.start', startDate, (writer) => writer.update(id, { startDate })),
		markEnd: ({ id }, endDate) =>
			writeDate('marked.end', endDate, (writer) => writer.update(id, { endDate })),
	};
}
