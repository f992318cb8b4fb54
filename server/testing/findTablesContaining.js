/**
 * Searches every row of every table for a text, also in `bytea` columns.
 *
 * @param {import('drizzle-orm/node-postgres').NodePgDatabase} database
 * @param {string} text
 * @returns {Promise<string[]>} The names of the tables that contain it.
 */
export async function findTablesContaining({ $client: pool }, text) {
	const tables = await pool.query(
		'select relid::regclass::text as name from pg_stat_user_tables order by 1',
	);
	const tableNames = [];
	for (const { name } of tables.rows) {
		const { rowCount } = await pool.query(
			`select from ${name} as entry where strpos(entry::text, $1) + strpos(entry::text, $2) > 0`,
			[text, Buffer.from(text).toString('hex')],
		);
		if (rowCount > 0) tableNames.push(name);
	}
	return tableNames;
}
