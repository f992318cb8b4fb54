import { getNameKey } from '@fernshade/core/catalogs';
import { sql } from 'drizzle-orm';

function selectChips(type, field) {
	return sql`select chip.value as chip, start_ms from records, json_each(body, ${`$.${field}`}) as chip
		where records.type = ${type} and start_ms is not null`;
}

/**
 * Lists every chip that the member has used in a field, the most used first, then the most recent.
 * Spellings with one name key count together, under the most used spelling.
 *
 * @param {object} reader
 * @param {{ field: 'symptoms' | 'triggers' | 'warningSigns' }} params
 * @returns {Promise<string[]>}
 */
export async function listUsedChips(reader, { field }) {
	const sources = [selectChips('attack', field)];
	if (field === 'warningSigns') sources.push(selectChips('earlySign', 'signs'));
	const rows = await reader.values(
		sql`select chip, count(*) from (${sql.join(sources, sql` union all `)})
			group by chip order by count(*) desc, max(start_ms) desc`,
	);
	const usagesByKey = new Map();
	for (const [chip, useCount] of rows) {
		const usage = usagesByKey.get(getNameKey(chip)) ?? { chip, useCount: 0 };
		usagesByKey.set(getNameKey(chip), { ...usage, useCount: usage.useCount + useCount });
	}
	return [...usagesByKey.values()]
		.sort((first, second) => second.useCount - first.useCount)
		.map(({ chip }) => chip);
}
