import { toEventTime } from '@fernshade/core/time';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QUERY_KEYS } from '@/api/queryKeys';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useProfile } from '@/hooks/useProfile';

/**
 * Reloads the profile, so that a member learns of a suspension before writing.
 *
 * @param {Error & { details?: object } | null} publishError - The server's refusal counts even if
 *   the device's clock is past the end.
 * @returns {string | null} A sentence with the end of the suspension, or null without one.
 */
export function useSuspensionMessage(publishError) {
	const { t } = useTranslation('community');
	const { clock } = useServices();
	const { profileStore } = useAccount();
	const { formatDate, formatTime } = useFormatters();
	const profile = useProfile();
	useQuery({
		queryKey: QUERY_KEYS.postingRights,
		queryFn: () =>
			profileStore
				.getState()
				.syncProfile()
				.then(() => null),
	});

	const refusedUntil = publishError?.details?.suspendedUntil;
	const endMs = Date.parse(refusedUntil ?? profile.suspendedUntil);
	const isSuspended = Boolean(refusedUntil) || endMs > clock.now();
	if (!isSuspended) return null;
	const end = toEventTime(endMs);
	return t('suspension.title', { date: formatDate(end, 'long'), time: formatTime(end) });
}
