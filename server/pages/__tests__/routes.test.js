import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import {
	ACCOUNT_DELETION_INFORMATION,
	COMMUNITY_GUIDELINES,
	MEDICAL_DISCLAIMER,
	PRIVACY_POLICY,
	SUPPORT_INFORMATION,
} from '@fernshade/core/legal';
import Mustache from 'mustache';
import {
	assertErrorResponse,
	createTestCommunity,
	findTablesContaining,
	getBody,
	startTestServer,
} from '../../testing/index.js';

let server;
before(async () => {
	server = await startTestServer();
});
after(() => server.close());

async function submitForm(path, fields) {
	const response = await fetch(server.url + path, {
		method: 'POST',
		body: new URLSearchParams(fields),
	});
	return { status: response.status, html: await response.text() };
}

async function receiveDeletionCode(email) {
	assert.equal((await submitForm('/delete-account', { email })).status, 200);
	return server.mailer.findLatestCode();
}

const confirmDeletion = (fields) =>
	submitForm('/delete-account/confirm', { confirmation: 'DELETE', ...fields });

describe('createPageRouter', () => {
	const documentsByPath = {
		'/privacy': PRIVACY_POLICY,
		'/guidelines': COMMUNITY_GUIDELINES,
		'/support': SUPPORT_INFORMATION,
		'/delete-account': ACCOUNT_DELETION_INFORMATION,
	};
	for (const [path, { title, summary, sections }] of Object.entries(documentsByPath)) {
		it(`shows the app's whole text at ${path}, without a script`, async () => {
			const html = await getBody(server.client, path);
			for (const text of [
				title,
				summary,
				MEDICAL_DISCLAIMER,
				...sections.map(Object.values).flat(2),
			]) {
				assert.ok(html.includes(Mustache.escape(text)), text);
			}
			assert.doesNotMatch(html, /<script/);
		});
	}

	it('names the support address and has no broken link', async () => {
		const html = await getBody(server.client, '/support');
		assert.match(html, /href="mailto:support@fernshade.test"/);
		for (const path of html.match(/(?<=href=")\/[^"]*/g)) await getBody(server.client, path);
	});
});

describe('createDeletionPageRouter', () => {
	it('deletes the account, and the text of its posts only if asked', async () => {
		const { author, reader, publishPost } = await createTestCommunity(server);
		const cases = [
			[author, {}, ['posts']],
			[reader, { shouldDeletePostBodies: 'on' }, []],
		];
		for (const [member, fields, expectedTables] of cases) {
			const { body } = await publishPost(member, { body: `Text by ${member.user.displayName}` });
			const credentials = await receiveDeletionCode(` ${member.email.toUpperCase()} `);
			assert.match(
				(await confirmDeletion({ ...credentials, ...fields })).html,
				/Your account is deleted/,
			);
			assertErrorResponse(await member.get('/me'), 401, 'account_deleted');
			assert.deepEqual(await findTablesContaining(server.database, body), expectedTables);
		}
	});

	it('shows an error beside its field, and keeps the input, the code and the account', async () => {
		const member = await server.signIn();
		const credentials = await receiveDeletionCode(member.email);
		const { status, html } = await confirmDeletion({
			...credentials,
			confirmation: 'yes',
			shouldDeletePostBodies: 'on',
		});
		assert.equal(status, 400);
		assert.match(
			html,
			new RegExp(`value="${credentials.code}".*id="confirmation-error".* checked`, 's'),
		);
		assert.equal((await member.get('/me')).status, 200);
		assert.equal((await confirmDeletion(credentials)).status, 200);
	});

	it('clears only the replaced code when a new one is sent', async () => {
		const fields = { email: 'resend@fernshade.test', code: '12345678', confirmation: 'DELETE' };
		const { html } = await submitForm('/delete-account', fields);
		assert.match(html, /name="code" value="".*name="confirmation" value="DELETE"/s);
	});

	it('accepts a code only for the purpose that its mail states', async () => {
		const { email } = await server.signIn();
		assertErrorResponse(
			await server.client.post('/auth/session', await receiveDeletionCode(email)),
			400,
			'invalid_code',
		);
		await server.client.post('/auth/code', { email });
		assert.match((await confirmDeletion(server.mailer.findLatestCode())).html, /id="code-error"/);
	});

	it('tells only the holder of the code that an address has no account', async () => {
		const credentials = await receiveDeletionCode('stranger@fernshade.test');
		assert.match((await confirmDeletion(credentials)).html, /No account uses this address/);
	});

	it('shares the rate limit of sign-in', async () => {
		const email = 'limited@fernshade.test';
		await Promise.all(Array.from({ length: 5 }, () => server.client.post('/auth/code', { email })));
		const { status, html } = await submitForm('/delete-account', { email });
		assert.equal(status, 429);
		assert.match(html, /too many tries/);
	});

	it('shows typed markup as text', async () => {
		const markup = '"><script>{{title}}';
		for (const path of ['/delete-account', '/delete-account/confirm']) {
			const { status, html } = await submitForm(path, { email: markup, code: markup });
			assert.equal(status, 400);
			assert.ok(html.includes('&quot;&gt;&lt;script&gt;{{title}}'));
			assert.doesNotMatch(html, /<script/);
		}
	});
});
