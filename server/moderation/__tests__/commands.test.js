import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { runAdminCommand } from '../../admin/runAdminCommand.js';
import { getAllItems, getBody, startTestServer } from '../../testing/index.js';
import { logUnmoderatedSpaces } from '../moderatorQueries.js';

const server = await startTestServer();
after(() => server.close());

const member = await server.signIn();
const environment = { DATABASE_URL: server.databaseUrl, SERVER_SECRET: server.config.serverSecret };

const runCommand = (...args) => runAdminCommand(args, { environment, clock: server.clock });
const changeModerator = (command, space, email = member.email) =>
	runCommand(command, '--email', email, '--space', space);

async function getModeratedSpaceNames() {
	const { moderatorSpaceIds } = await getBody(member, '/me');
	const spaces = await getAllItems(member, '/spaces');
	return spaces.filter(({ id }) => moderatorSpaceIds.includes(id)).map(({ name }) => name);
}

describe('grant-moderator', () => {
	it('grants one space or all, ignoring case', async () => {
		await changeModerator('grant-moderator', 'work AND study', member.email.toUpperCase());
		assert.deepEqual(await getModeratedSpaceNames(), ['Work and study']);
		await changeModerator('grant-moderator', 'all');
		assert.equal((await getModeratedSpaceNames()).length, 6);
	});

	it('names the argument that is missing or matches nothing', async () => {
		await assert.rejects(runCommand('grant-moderator', '--space', 'all'), /email: /);
		await assert.rejects(changeModerator('grant-moderator', 'Gardens'), /"Gardens".*"Work and/);
		await assert.rejects(
			changeModerator('grant-moderator', 'all', 'nobody@fernshade.test'),
			/no account for nobody@fernshade.test/,
		);
	});
});

describe('revoke-moderator', () => {
	it('warns of a space that it leaves without a moderator, as the server does at start', async () => {
		const expectedWarning = /read-only: "Work and study"\. Run/;
		await changeModerator('grant-moderator', 'all');
		assert.match(await changeModerator('revoke-moderator', 'Work and study'), expectedWarning);
		assert.ok(!(await getModeratedSpaceNames()).includes('Work and study'));

		await logUnmoderatedSpaces(server);
		assert.match(JSON.parse(server.logLines.at(-1)).msg, expectedWarning);
	});
});

describe('create-space', () => {
	it('appends a read-only space', async () => {
		await runCommand('create-space', '--name', 'Sleep', '--description', 'Nights and naps.');
		const { name, description, isReadOnly } = (await getAllItems(member, '/spaces')).at(-1);
		assert.deepEqual([name, description, isReadOnly], ['Sleep', 'Nights and naps.', true]);
	});

	it('refuses a missing, reserved or existing name', async () => {
		await assert.rejects(runCommand('create-space'), /name: /);
		await assert.rejects(runCommand('create-space', '--name', 'All'), /reserved/);
		await assert.rejects(runCommand('create-space', '--name', 'WORK AND STUDY'), /already exists/);
	});
});
