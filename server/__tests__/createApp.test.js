import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import {
	assertErrorResponse,
	createTestClient,
	createTestCommunity,
	createTestRecord,
	getBody,
	pullAllPages,
	sendPush,
	startTestServer,
} from '../testing/index.js';

const PUBLIC_ROUTES = [
	'GET /',
	'GET /assets/fern.svg',
	'GET /delete-account',
	'GET /delete-account/confirm',
	'GET /guidelines',
	'GET /health',
	'GET /privacy',
	'GET /support',
	'POST /auth/code',
	'POST /auth/session',
	'POST /delete-account',
	'POST /delete-account/confirm',
];

let server;
let routes;
let memberRoutes;

function listRoutes(router) {
	return router.stack.flatMap(({ route, handle }) => {
		if (!route) return handle.stack ? listRoutes(handle) : [];
		return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
	});
}

function callRoute(client, route, { parameter = 'id', query = '', body } = {}) {
	const [method, pattern] = route.split(' ');
	const path = `${pattern.replaceAll(/:\w+/g, parameter)}?${query}`;
	return client.request(method, path, method === 'GET' ? undefined : body);
}

before(async () => {
	server = await startTestServer();
	routes = listRoutes(server.app.router);
	memberRoutes = routes.filter((route) => !PUBLIC_ROUTES.includes(route));
});
after(() => server.close());

describe('createApp', () => {
	it('refuses a missing, unknown or revoked token on every route but the public ones', async () => {
		const revokedClient = await server.signIn();
		await revokedClient.delete('/auth/session');
		assert.ok(memberRoutes.includes('GET /sync/pull'));

		for (const client of [
			server.client,
			createTestClient(server.url, { token: 'unknown' }),
			revokedClient,
		]) {
			const openRoutes = [];
			for (const route of routes) {
				const { status, body } = await callRoute(client, route);
				if (status !== 401 || body.error.code !== 'unauthorized') openRoutes.push(route);
			}
			assert.deepEqual(openRoutes.sort(), PUBLIC_ROUTES);
		}
	});

	it("lets no route read or change another member's data, even for a moderator", async () => {
		const {
			author: owner,
			addMember,
			addModerator,
			publishPost,
		} = await createTestCommunity(server);
		const record = createTestRecord({ note: 'Private note' });
		await sendPush(owner, [record]);
		const post = await publishPost(owner);
		const userId = owner.user.id;
		const forgedRecord = {
			...record,
			userId,
			note: 'Overwritten',
			updatedAt: '2030-01-01T00:00:00.000Z',
		};
		const body = { userId, records: [forgedRecord], confirmation: 'DELETE' };

		for (const addCaller of [addMember, addModerator]) {
			let caller = await addCaller('Caller');
			for (const route of memberRoutes) {
				for (const parameter of route.includes(':') ? [userId, record.id, post.id] : ['']) {
					const response = await callRoute(caller, route, {
						parameter,
						query: `userId=${userId}`,
						body,
					});
					assert.ok(response.status < 500 && response.status !== 401, route);
					// An error message may repeat the path parameter.
					for (const secret of [record.note, userId].filter((text) => text !== parameter)) {
						assert.ok(!JSON.stringify(response.body).includes(secret), route);
					}
				}
				if (['DELETE /auth/session', 'DELETE /me'].includes(route))
					caller = await addCaller('Caller');
			}
		}
		assert.deepEqual((await pullAllPages(owner)).records, [record]);
		assert.deepEqual(await getBody(owner, '/me'), owner.user);
	});

	it('keeps equal record ids of two members apart', async () => {
		const [first, second] = [await server.signIn(), await server.signIn()];
		const firstRecord = createTestRecord({ note: 'First' });
		const secondRecord = { ...firstRecord, note: 'Second', updatedAt: '2020-01-01T00:00:00.000Z' };
		await sendPush(first, [firstRecord]);
		assert.deepEqual(await sendPush(second, [secondRecord]), [
			{ id: secondRecord.id, status: 'applied' },
		]);
		assert.deepEqual((await pullAllPages(first)).records, [firstRecord]);
		assert.deepEqual((await pullAllPages(second)).records, [secondRecord]);
	});

	it('answers malformed parameters and bodies without a 5xx on every route', async () => {
		const inputs = [
			{
				parameter: '%00',
				query: 'cursor=%00&since=%00&lat=%00',
				body: { id: '\0', email: '\0', body: '\0', token: '\0' },
			},
			{ parameter: '%ED%A0%BC', query: 'cursor=%ED%A0%BC&since=a&since=b', body: [] },
			{ parameter: 'not-a-uuid', query: 'cursor=1e999', body: undefined },
		];
		for (const route of routes) {
			const member = await server.signIn();
			for (const input of inputs)
				assert.ok((await callRoute(member, route, input)).status < 500, route);
		}
	});

	it('answers an unreadable body, a body over 64 kB and an unknown route with coded errors', async () => {
		const member = await server.signIn();
		const largeBody = { email: 'x'.repeat(64 * 1024) };
		const gzipClient = createTestClient(server.url, { headers: { 'content-encoding': 'gzip' } });
		assertErrorResponse(await member.patch('/me', 'not an object'), 400, 'invalid_request');
		assertErrorResponse(await gzipClient.post('/auth/code', {}), 400, 'invalid_request');
		assertErrorResponse(await member.patch('/me', largeBody), 413, 'payload_too_large');
		assertErrorResponse(
			await server.client.post('/auth/code', largeBody),
			413,
			'payload_too_large',
		);
		assertErrorResponse(await member.get('/unknown'), 404, 'not_found');
	});

	it('forbids caching, scripts and cross-origin reads', async () => {
		const { token } = await server.signIn();
		const client = createTestClient(server.url, {
			token,
			headers: { origin: 'http://localhost:8081' },
		});
		const { headers } = await client.get('/sync/pull');
		assert.equal(headers.get('cache-control'), 'no-store');
		assert.match(headers.get('content-security-policy'), /default-src 'none'/);
		assert.equal(headers.get('access-control-allow-origin'), null);
	});
});
