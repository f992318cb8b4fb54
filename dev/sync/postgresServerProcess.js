// Runs the real server on a temporary database for the Jest sync suites, which cannot load the
// server's ES modules themselves. The parent process calls `operations` over IPC, one at a time.
import { runAdminCommand } from '@fernshade/server/admin/runAdminCommand.js';
import { startTestServer } from '@fernshade/server/testing/index.js';

const server = await startTestServer();
let backupCount = 0;

const operations = {
	createAccount: async () => (await server.signIn()).token,

	async createBackup() {
		backupCount += 1;
		const schemaName = `backup_${backupCount}`;
		await server.database.$client.query(`
			create schema ${schemaName};
			create table ${schemaName}.users as table users;
			create table ${schemaName}.tracking_records as table tracking_records;
			create table ${schemaName}.sync_epochs as table sync_epochs`);
		return schemaName;
	},

	async restoreBackup(schemaName) {
		await server.database.$client.query(`
			update users set sync_revision = backup.sync_revision, record_count = backup.record_count
				from ${schemaName}.users as backup where backup.id = users.id;
			delete from tracking_records;
			insert into tracking_records table ${schemaName}.tracking_records;
			update sync_epochs set epoch = (select epoch from ${schemaName}.sync_epochs)`);
		const environment = { DATABASE_URL: server.databaseUrl };
		await runAdminCommand(['rotate-sync-epoch'], { environment, clock: server.clock });
	},
};

process.on('message', async ({ name, argument }) => {
	process.send({ result: await operations[name](argument) });
});
process.once('disconnect', server.close);
process.send({ result: server.url });
