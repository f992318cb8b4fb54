/**
 * Fetches one page of a keyset-paged list.
 *
 * @param {import('axios').AxiosInstance} client
 * @param {string} path
 * @param {string | null} cursor - Null for the first page.
 * @returns {Promise<{ items: object[], nextCursor: string | null }>}
 */
export const fetchListPage = (client, path, cursor) => client.get(path, { params: { cursor } });

export const fetchSpaces = (client, cursor) => fetchListPage(client, '/spaces', cursor);
