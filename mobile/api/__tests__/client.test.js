import { installApiAdapter } from '@/testing/installApiAdapter';
import { createApiClient } from '../client';

describe('createApiClient', () => {
	it('rejects a 200 whose body is not JSON, and accepts an empty 204', async () => {
		installApiAdapter(({ method }) =>
			method === 'GET' ? { body: '<h1>Back soon</h1>' } : { status: 204, body: '' },
		);
		const client = createApiClient({ apiUrl: 'http://127.0.0.1' });
		await expect(client.get('/me')).rejects.toMatchObject({ code: 'unexpected_response' });
		await expect(client.delete('/me')).resolves.toBe('');
	});
});
