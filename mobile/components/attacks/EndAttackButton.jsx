import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import { endAttack } from '@/database/attackWrites';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';
import { startTapGuard } from '@/stores/tapGuardStore';

export default function EndAttackButton({ attack, variant }) {
	const { t } = useTranslation('attacks');
	const writeTracking = useTrackingWrite();

	function handleEnd() {
		startTapGuard();
		writeTracking((writer) => endAttack(writer, attack), { undoMessage: t('ongoing.ended') });
	}

	return <Button variant={variant} icon={Check} label={t('ongoing.end')} onPress={handleEnd} />;
}
