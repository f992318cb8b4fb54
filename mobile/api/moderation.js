import { fetchListPage } from './community';

export const fetchReportedPosts = (client, cursor) =>
	fetchListPage(client, '/moderation/reports', cursor);

export const fetchHiddenPosts = (client, cursor) =>
	fetchListPage(client, '/moderation/hidden', cursor);

/**
 * Sends a moderator's decision, which resolves the post's open reports. It is safe to repeat.
 *
 * @param {import('axios').AxiosInstance} client
 * @param {{ postId: string, action: 'hide' | 'restore' | 'dismiss' | 'suspend', days?: number,
 *   shouldHidePost?: boolean }} decision - `days` and `shouldHidePost` are for `suspend`.
 * @returns {Promise<void>}
 */
export const sendDecision = (client, { postId, action, ...body }) =>
	client.post(`/moderation/posts/${postId}/${action}`, body);
