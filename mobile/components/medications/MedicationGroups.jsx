import { router } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { describeDrugClass, getUseKey, joinDetails } from './medicationLabels';

const GROUP_KEYS = ['acute', 'preventive', 'stopped'];

const getGroupKey = ({ isStopped, isAcute }) => (isStopped ? 'stopped' : getUseKey(isAcute));

function MedicationRow({ medication }) {
	const { t } = useTranslation('medications');
	const { formatDate, formatMedication } = useFormatters();
	const { id, drugClass } = medication;
	const [startDate, endDate] = [medication.startDate, medication.endDate].map(
		(date) => date && formatDate(date, 'dayMonthYear'),
	);

	function describeCourse() {
		if (!startDate) return endDate && t('list.until', { endDate });
		return t(endDate ? 'list.course' : 'list.from', { startDate, endDate });
	}

	return (
		<ListRow
			title={formatMedication(medication)}
			titleWeight="medium"
			description={joinDetails(
				!endDate && drugClass && describeDrugClass(drugClass),
				describeCourse(),
			)}
			onPress={() => router.navigate(`/medication-editor?id=${id}`)}
		/>
	);
}

export default function MedicationGroups({ medications }) {
	const { t } = useTranslation('medications');
	if (medications.length === 0)
		return (
			<EmptyState
				icon={Pill}
				title={t('list.empty.title')}
				description={t('list.empty.description')}
			/>
		);

	return GROUP_KEYS.map((groupKey) => {
		const entries = medications.filter((medication) => getGroupKey(medication) === groupKey);
		return (
			entries.length > 0 && (
				<ListGroup key={groupKey} title={t(`list.groups.${groupKey}`)}>
					{entries.map((medication) => (
						<MedicationRow key={medication.id} medication={medication} />
					))}
				</ListGroup>
			)
		);
	});
}
