import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Zap from 'lucide-react-native/icons/zap';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogAttack } from '@/components/attacks/useLogAttack';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import QueryBoundary from '@/components/ui/QueryBoundary';
import Screen from '@/components/ui/Screen';
import { loadCheckInDays } from '@/database/checkInRepository';
import { setAttackFreeDay } from '@/database/homeRepository';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import { goBack } from '@/lib/navigation';
import YesterdayCard from './YesterdayCard';

const STATUS_ICONS = { no_entry: Sprout, attack_free: Check, attack: Zap, in_progress: Zap };

/** Answers a check-in. With yesterday's `?date=`, it also offers to complete that day. */
export default function CheckInScreen() {
	const { t } = useTranslation('checkIns');
	const { date } = useLocalSearchParams();
	const query = useTrackingQuery(loadCheckInDays);
	const writeTracking = useTrackingWrite();
	const logAttack = useLogAttack(router.replace);
	const isAnsweredRef = useRef(false);
	const { today, yesterday } = query.data ?? {};
	const status = today?.isFromUnendedAttack ? 'in_progress' : today?.status;

	async function confirmNoAttack() {
		if (isAnsweredRef.current) return;
		isAnsweredRef.current = true;
		const { isSaved } = await writeTracking(
			(writer) => setAttackFreeDay(writer, today.date, true),
			{
				undoMessage: t('answer.marked'),
			},
		);
		isAnsweredRef.current = isSaved;
		if (isSaved) goBack();
	}

	const footer = (
		<>
			{status === 'no_entry' && (
				<Button
					variant="accent"
					size="large"
					icon={Check}
					label={t('home:week.noAttackToday')}
					onPress={confirmNoAttack}
				/>
			)}
			<Button
				variant="secondary"
				size="large"
				icon={Sunrise}
				label={t('home:feelingOneComing')}
				onPress={() => router.replace('/early-sign')}
			/>
			<Button icon={Plus} label={t('home:logAttack')} onPress={logAttack} />
		</>
	);
	return (
		<Screen kind="sheet" title={t('notification.title')} footer={footer}>
			{yesterday?.status === 'no_entry' && yesterday.date === date && <YesterdayCard date={date} />}
			<QueryBoundary query={query}>
				{() => (
					<EmptyState
						icon={STATUS_ICONS[status]}
						title={t(`answer.${status}.title`)}
						description={t(`answer.${status}.description`)}
					/>
				)}
			</QueryBoundary>
		</Screen>
	);
}
