import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import RatedDoseList from './RatedDoseList';

export default function FollowUpDosesCard({ attack, doses }) {
	const { t } = useTranslation('medications');
	return (
		doses.length > 0 && (
			<Card title={t('rating.followUpTitle', { count: doses.length })} contentClassName="gap-0 p-0">
				<RatedDoseList attack={attack} doses={doses} />
			</Card>
		)
	);
}
