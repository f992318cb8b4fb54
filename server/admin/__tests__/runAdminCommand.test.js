import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { loadKeyring } from '../../keyring/keyring.js';
import { syncEpochs } from '../../sync/tables.js';
import { createTestClock, createTestDatabase } from '../../testing/index.js';
import { runAdminCommand } from '../runAdminCommand.js';

const OLD_SECRET = 'o'.repeat(32);
const NEW_SECRET = 'n'.repeat(32);

describe('runAdminCommand', () => {
	let testDatabase;
	before(async () => {
		testDatabase = await createTestDatabase();
	});
	after(() => testDatabase.drop());

	function runCommand(commandLine, variables) {
		const environment = { DATABASE_URL: testDatabase.databaseUrl, ...variables };
		return runAdminCommand(commandLine, { environment, clock: createTestClock() });
	}

	it('explains an unknown command, an unknown or missing option and a missing variable', async () => {
		assert.match(await runCommand(['create-space', '--help']), /create-space --name NAME/);
		await assert.rejects(runCommand(['create-space']), /--name: .* required\n\nUsage/);
		assert.match(await runCommand(['--help']), /rotate-sync-epoch/);
		await assert.rejects(runCommand(['rotate']), /Unknown command "rotate"\n\nUsage/);
		await assert.rejects(runCommand(['rotate-sync-epoch', '--force']), /--force/);
		await assert.rejects(runCommand(['rotate-secret']), /NEW_SERVER_SECRET is not set/);
	});

	it('rotates the sync epoch', async () => {
		const getEpoch = async () => (await testDatabase.database.select().from(syncEpochs))[0].epoch;
		const oldEpoch = await getEpoch();
		await runCommand(['rotate-sync-epoch']);
		assert.notEqual(await getEpoch(), oldEpoch);
	});

	it('rotates the secret, after which only the new one opens the same keys', async () => {
		const { database } = testDatabase;
		const oldKeyring = await loadKeyring(database, OLD_SECRET);
		const variables = { SERVER_SECRET: OLD_SECRET, NEW_SERVER_SECRET: NEW_SECRET };
		await runCommand(['rotate-secret'], variables);

		await assert.rejects(
			runCommand(['rotate-secret'], variables),
			/SERVER_SECRET does not decrypt/,
		);
		await assert.rejects(loadKeyring(database, OLD_SECRET), /SERVER_SECRET does not decrypt/);
		const newKeyring = await loadKeyring(database, NEW_SECRET);
		assert.deepEqual(
			newKeyring.computeHash('purpose', 'a'),
			oldKeyring.computeHash('purpose', 'a'),
		);
		assert.equal(newKeyring.decryptText(oldKeyring.encryptText('Aura', 'key'), 'key'), 'Aura');
	});
});
