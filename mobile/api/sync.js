export const pushRecords = (client, records) => client.post('/sync/push', { records });

export const pullRecords = (client, cursor) =>
	client.get('/sync/pull', { params: { since: cursor ?? '' } });
