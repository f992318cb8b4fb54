import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import RatedDoseList from './RatedDoseList';

export default function AttackDosesCard({ attack, doses }) {
	const { t } = useTranslation('medications');
	return (
		<Card
			title={t('medication')}
			contentClassName="gap-0 p-0"
			headerAccessory={
				<Button
					variant="link"
					size="small"
					icon={Plus}
					label={t('dose.add')}
					onPress={() => router.navigate(`/dose-editor?attackId=${attack.id}`)}
				/>
			}
		>
			<RatedDoseList attack={attack} doses={doses} />
			{doses.length === 0 && (
				<Text variant="secondary" tone="muted" className="px-4 py-3">
					{t('dose.none')}
				</Text>
			)}
		</Card>
	);
}
