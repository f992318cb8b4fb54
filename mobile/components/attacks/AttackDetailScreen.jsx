import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import AttackDosesCard from '@/components/doses/AttackDosesCard';
import LinkedSignsCard from '@/components/earlySigns/LinkedSignsCard';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import Screen from '@/components/ui/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import { goBack } from '@/lib/navigation';
import AttackFiguresCard from './AttackFiguresCard';
import AttackNotesCard from './AttackNotesCard';
import EndAttackButton from './EndAttackButton';
import PainTimelineCard from './PainTimelineCard';
import { useDeleteAttack } from './useDeleteAttack';

export default function AttackDetailScreen(detail) {
	const { attack, now } = detail;
	const { t } = useTranslation('attacks');
	const { formatDate } = useFormatters();
	const confirmAndDelete = useDeleteAttack();
	const isThisYear = attack.startAt.slice(0, 4) === now.slice(0, 4);

	async function handleDelete() {
		if (await confirmAndDelete(detail)) goBack();
	}

	return (
		<Screen
			title={formatDate(attack.startAt, isThisYear ? 'long' : 'full')}
			footer={
				<ButtonRow>
					<Button
						variant="accent"
						size="large"
						icon={Pencil}
						label={t('edit')}
						onPress={() => router.navigate(`/attack-editor?id=${attack.id}`)}
					/>
					{attack.endAt === null && <EndAttackButton attack={attack} />}
				</ButtonRow>
			}
		>
			<AttackFiguresCard {...detail} />
			<PainTimelineCard {...detail} />
			<AttackDosesCard {...detail} />
			<AttackNotesCard attack={attack} />
			<LinkedSignsCard earlySigns={detail.earlySigns} />
			<Button
				variant="link"
				tone="destructive"
				icon={Trash}
				label={t('deletion.action')}
				onPress={handleDelete}
			/>
		</Screen>
	);
}
