// A lock screen shows these notifications, so they name no condition, medication or post.
import { getLocalDate } from '@fernshade/core/time';
import i18next from 'i18next';
import { getThreadHref } from '@/lib/threadHref';
import { CHECK_IN_TIMEOUT_MS } from './checkInTimes';

export const CHECK_IN_ID_PREFIX = 'check-in/';
const REPLY_ID_PREFIX = 'reply/';

/** Returns a check-in's notification id. It holds the UTC offset, so it changes with the zone. */
export const getCheckInId = (eventTime) => CHECK_IN_ID_PREFIX + eventTime;

/** Returns the id prefix of one thread's reply notifications, or of all without `threadId`. */
export const getReplyIdPrefix = (threadId = '') => REPLY_ID_PREFIX + threadId;

function getDeliveryOptions(kind, isSilent) {
	const id = isSilent ? `${kind}Silent` : kind;
	return { isSilent, channel: { id, name: i18next.t(`inbox:channels.${id}`) } };
}

/**
 * Builds the `LocalNotification` of a check-in.
 *
 * @param {string} eventTime
 * @param {{ isSilent: boolean }} options
 * @returns {object}
 */
export function buildCheckInNotification(eventTime, { isSilent }) {
	return {
		id: getCheckInId(eventTime),
		title: i18next.t('checkIns:notification.title'),
		body: i18next.t('checkIns:notification.body'),
		data: { checkInDate: getLocalDate(eventTime) },
		timeoutMs: CHECK_IN_TIMEOUT_MS,
		...getDeliveryOptions('checkIns', isSilent),
	};
}

/**
 * Builds the `LocalNotification` of a push message.
 *
 * @param {{ id: string, title: string, body: string, data: { threadId: string } }} message
 * @param {{ isSilent: boolean }} options
 * @returns {object}
 */
export function buildReplyNotification({ id, title, body, data }, { isSilent }) {
	return {
		id: `${getReplyIdPrefix(data.threadId)}/${id}`,
		title,
		body,
		data,
		...getDeliveryOptions('replies', isSilent),
	};
}

/**
 * Returns the route that a notification opens: the Inbox if its `data` names nothing else.
 *
 * @param {{ threadId?: string, notificationId?: string, checkInDate?: string }} data -
 *   `notificationId` is the id of the reply in `threadId`.
 * @returns {string}
 */
export function getNotificationHref({ threadId, notificationId, checkInDate }) {
	if (threadId) return getThreadHref(threadId, notificationId);
	return checkInDate ? `/check-in?date=${checkInDate}` : '/inbox';
}
