import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import LinkRow from '@/components/ui/LinkRow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { MODERATION_LISTS } from './moderationLists';

/** Opens the moderation queue, and says how many posts it holds. */
export default function QueueLinkRow() {
	const { t } = useTranslation('moderation');
	const totalCount = usePagedQuery(MODERATION_LISTS.reports).firstPage?.totalCount;
	return (
		<LinkRow
			icon={ShieldCheck}
			title={t('more.moderation')}
			description={totalCount > 0 ? t('reports.total', { count: totalCount }) : undefined}
			href="/moderation"
		/>
	);
}
