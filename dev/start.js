// `npm run dev`: the API with stand-ins and seed data, and Metro for the dev entry point.
import { once } from 'node:events';
import { createDatabaseIfMissing } from '@fernshade/server/testing/databaseAdministration.js';
import { API_PORT, METRO_PORT } from './ports.js';
import { TEST_LOGINS } from './seed/testLogins.js';
import { startDevServer } from './server/startDevServer.js';
import { spawnExpo } from './spawnExpo.js';

const databaseUrl = process.env.DATABASE_URL || 'postgres://localhost:5432/fernshade_dev';

function exitWithMessage(message) {
	console.error(message);
	process.exit(1);
}

await createDatabaseIfMissing(databaseUrl).catch((error) => {
	const address = databaseUrl.replace(/\/\/.*@/, '//').replace(/\?.*/, '');
	exitWithMessage(
		`Cannot use PostgreSQL at ${address} (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
	);
});

const server = await startDevServer({
	databaseUrl,
	port: API_PORT,
	host: process.env.API_HOST,
	shouldSeed: true,
}).catch((error) => {
	if (error.code === 'EADDRINUSE')
		exitWithMessage(`Port ${API_PORT} is in use. Stop the process that holds it.`);
	throw error;
});
const metro = spawnExpo(['start', '--port', String(METRO_PORT), ...process.argv.slice(2)]);

console.log(`
  Preview  http://localhost:${METRO_PORT}
  API      ${server.url}

  Test logins (the preview shows each sign-in code):
${TEST_LOGINS.map(({ email, description }) => `    ${email.padEnd(28)}${description}`).join('\n')}
`);

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill(signal));
const [exitCode] = await once(metro, 'exit');
await server.close();
process.exitCode = exitCode ?? 0;
