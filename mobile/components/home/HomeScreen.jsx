import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import FirstDownloadGate from '@/components/account/FirstDownloadGate';
import RecoveryCard from '@/components/account/RecoveryCard';
import EndPromptSheet from '@/components/attacks/EndPromptSheet';
import FollowUpCard from '@/components/attacks/FollowUpCard';
import OngoingAttackCard from '@/components/attacks/OngoingAttackCard';
import { useLogAttack } from '@/components/attacks/useLogAttack';
import RecentDoseCard from '@/components/doses/RecentDoseCard';
import TookMedicationButton from '@/components/doses/TookMedicationButton';
import { useDoseSheet } from '@/components/doses/useDoseSheet';
import PendingSignsCard from '@/components/earlySigns/PendingSignsCard';
import InboxButton from '@/components/inbox/InboxButton';
import MedicationNotice from '@/components/medicationNotice/MedicationNotice';
import PressureCard from '@/components/pressure/PressureCard';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import EmptyState from '@/components/ui/EmptyState';
import QueryBoundary from '@/components/ui/QueryBoundary';
import Screen from '@/components/ui/Screen';
import { useTheme } from '@/context/ThemeContext';
import { loadHomeOverview } from '@/database/homeRepository';
import { useCanPinCard } from '@/hooks/useCanPinCard';
import { useFormatters } from '@/hooks/useFormatters';
import { useGetNow } from '@/hooks/useGetNow';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import MigraineModeButton from './MigraineModeButton';
import { useModulePreload } from './useModulePreload';
import WeekCard from './WeekCard';

export default function HomeScreen() {
	const { t } = useTranslation('home');
	const { isStacked } = useTheme();
	const { formatDate } = useFormatters();
	const canPinCard = useCanPinCard();
	const getNow = useGetNow();
	const logAttack = useLogAttack();
	const [doseSheet, openDoseSheet] = useDoseSheet();
	const query = useTrackingQuery(loadHomeOverview);
	useModulePreload(query.data !== undefined);
	const { now = getNow(), ongoing, followUpAttack, endPrompt, lastAttackDate } = query.data ?? {};

	// Where space allows, these sit in the footer, near the thumb; otherwise they lead the content.
	const attackCard = ongoing ? (
		<OngoingAttackCard {...ongoing} now={now} onTookMedication={openDoseSheet} />
	) : (
		followUpAttack && <FollowUpCard attack={followUpAttack} />
	);
	const canPinSecondaryActions = !isStacked && (canPinCard || !ongoing);
	const secondaryActions = (
		<ButtonRow>
			{!ongoing && <TookMedicationButton onPress={openDoseSheet} />}
			<Button
				variant="secondary"
				label={t('feelingOneComing')}
				onPress={() => router.navigate('/early-sign')}
			/>
		</ButtonRow>
	);

	return (
		<Screen
			kind="tab"
			title={formatDate(now, isStacked ? 'weekdayDayMonth' : 'long')}
			headerAccessory={
				<>
					<MigraineModeButton />
					<InboxButton />
				</>
			}
			footer={
				<>
					{canPinCard && attackCard}
					{canPinSecondaryActions && secondaryActions}
					<Button
						size="hero"
						icon={ongoing ? undefined : Plus}
						label={t('logAttack')}
						onPress={logAttack}
					/>
				</>
			}
		>
			{!canPinCard && attackCard}
			{!canPinSecondaryActions && secondaryActions}
			<RecoveryCard />
			<MedicationNotice />
			{!ongoing && (
				<QueryBoundary query={query}>{(overview) => <WeekCard {...overview} />}</QueryBoundary>
			)}
			<RecentDoseCard shownDose={ongoing?.doses.at(-1)} />
			<PressureCard />
			<PendingSignsCard />
			<FirstDownloadGate>
				{lastAttackDate === null && (
					<EmptyState icon={Sprout} title={t('empty.title')} description={t('empty.description')} />
				)}
			</FirstDownloadGate>
			{doseSheet}
			{endPrompt && <EndPromptSheet key={endPrompt.attack.id} {...endPrompt} now={now} />}
		</Screen>
	);
}
