import { useTranslation } from 'react-i18next';
import DateTimeField from '@/components/ui/DateTimeField';
import { findAttackForDose } from '@/database/doseRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';

/** A dose's time. Unless it is still `storedValue`, it says which attack the dose will belong to. */
export default function DoseTimeField({ attackId, storedValue, value, ...props }) {
	const { t } = useTranslation('medications');
	const { formatDateTime } = useFormatters();
	const attack = useTrackingQuery(findAttackForDose, { takenAt: value, attackId }).data;

	function getHint() {
		if (attack === undefined || value === storedValue) return undefined;
		return attack
			? t('dose.duringAttack', { time: formatDateTime(attack.startAt) })
			: t('dose.outsideAttack');
	}

	return <DateTimeField label={t('dose.takenAt')} hint={getHint()} value={value} {...props} />;
}
