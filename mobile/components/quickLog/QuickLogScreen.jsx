import { MINUTE_MS } from '@fernshade/core/time';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttackAutosave } from '@/components/attacks/useAttackAutosave';
import { useDeleteAttack } from '@/components/attacks/useDeleteAttack';
import ChipSections from '@/components/chips/ChipSections';
import DoseChips from '@/components/doses/DoseChips';
import Button from '@/components/ui/Button';
import Screen from '@/components/ui/Screen';
import { loadAttackDetail } from '@/database/attackRepository';
import { deleteAttack } from '@/database/attackWrites';
import { useCanPinCard } from '@/hooks/useCanPinCard';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import { goHome } from '@/lib/navigation';
import { showToast } from '@/stores/toastStore';
import FirstPainField from './FirstPainField';
import StartTimeField from './StartTimeField';

export default function QuickLogScreen({ startedAttack }) {
	const { t } = useTranslation('attacks');
	const isFocused = useIsFocused();
	const canPinCard = useCanPinCard();
	const writeTracking = useTrackingWrite();
	const confirmAndDelete = useDeleteAttack();
	const isDiscardedRef = useRef(false);
	const query = useTrackingQuery(loadAttackDetail, { attackId: startedAttack.id });
	const isDeleted = query.data === null;
	// The first frame does not wait for a read: the attack was written a moment ago.
	const detail = query.data ?? { attack: startedAttack, painPoints: [], doses: [] };
	const { painPoints, doses } = detail;
	const [attack, saveChanges] = useAttackAutosave(detail.attack);

	useForegroundEffect((backgroundDurationMs) => {
		if (isFocused && backgroundDurationMs >= MINUTE_MS) goHome();
	});

	useEffect(() => {
		if (!isDeleted || !isFocused || isDiscardedRef.current) return;
		showToast({ message: t('quickLog.deletedElsewhere') });
		goHome();
	}, [isDeleted, isFocused, t]);

	async function deleteWithUndo() {
		const { isSaved } = await writeTracking(
			(writer) => deleteAttack(writer, attack, { shouldKeepDoses: true }),
			{ undoMessage: t('quickLog.discarded') },
		);
		return isSaved;
	}

	async function handleDiscard() {
		const hasEvents = painPoints.length + doses.length > 0;
		isDiscardedRef.current = await (hasEvents ? confirmAndDelete(detail) : deleteWithUndo());
		if (isDiscardedRef.current) goHome();
	}

	const painField = <FirstPainField attack={attack} storedLevel={painPoints[0]?.level} />;
	return (
		<Screen
			kind="sheet"
			title={t('quickLog.title')}
			headerAccessory={
				<Button
					variant="link"
					size="small"
					tone="muted"
					label={t('quickLog.discard')}
					onPress={handleDiscard}
				/>
			}
			footer={
				<>
					{canPinCard && painField}
					<Button label={t('save')} onPress={goHome} />
				</>
			}
		>
			{!canPinCard && painField}
			<StartTimeField
				loggedAt={startedAttack.startAt}
				painPoints={painPoints}
				value={attack.startAt}
				onChange={(startAt) => saveChanges({ startAt })}
			/>
			<DoseChips attack={attack} doses={doses} />
			<ChipSections values={attack} onChange={(field, chips) => saveChanges({ [field]: chips })} />
		</Screen>
	);
}
