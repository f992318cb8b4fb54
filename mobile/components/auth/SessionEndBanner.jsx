import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import { useSession } from '@/context/SessionContext';

/** Says why the member is signed out, and what became of the log on this device. */
export default function SessionEndBanner() {
	const { t } = useTranslation('auth');
	const endReason = useSession((session) => session.endReason);
	if (!endReason) return null;
	return (
		<Banner
			title={t(`sessionEnd.${endReason}.title`)}
			description={t(`sessionEnd.${endReason}.description`)}
			className="-mx-2 mt-3"
		/>
	);
}
