import { DATE_ORDERS } from '@fernshade/core/import';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import ImportLayout from './ImportLayout';

export default function ImportDateOrderStep({ step: { example }, progress, setDateOrder }) {
	const { t } = useTranslation('transfer');
	const { formatDate } = useFormatters();
	const question = t('dateOrder.question', { value: example.value });
	return (
		<ImportLayout announcement={question} progress={progress}>
			<EmptyState icon={CalendarDays} title={question} description={t('dateOrder.description')} />
			<ListGroup>
				{DATE_ORDERS.filter((dateOrder) => dateOrder in example).map((dateOrder) => (
					<ListRow
						key={dateOrder}
						title={formatDate(example[dateOrder], 'full')}
						titleWeight="semibold"
						description={t(`dateOrder.${dateOrder}`)}
						onPress={() => setDateOrder(dateOrder)}
					/>
				))}
			</ListGroup>
		</ImportLayout>
	);
}
