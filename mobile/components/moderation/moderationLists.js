import { fetchHiddenPosts, fetchReportedPosts } from '@/api/moderation';
import { QUERY_KEYS } from '@/api/queryKeys';

/** The `usePagedQuery` options of a moderator's lists, in display order. */
export const MODERATION_LISTS = {
	reports: { queryKey: QUERY_KEYS.moderationReports, fetchPage: fetchReportedPosts },
	hidden: { queryKey: QUERY_KEYS.hiddenPosts, fetchPage: fetchHiddenPosts },
};
