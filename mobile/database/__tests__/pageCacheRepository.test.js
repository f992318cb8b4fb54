import { createTestStore } from '@/testing/createTestStore';
import { getCachedPages, setCachedPages } from '../pageCacheRepository';

/** Stores one page of `text` for each name in order, and lists the names that remain cached. */
async function listRetainedNames(names, text) {
	const { database } = await createTestStore();
	return database.transaction(async (transaction) => {
		for (const name of names)
			await setCachedPages(transaction, [name], { pages: [text], pageParams: [null] });
		const retainedNames = [];
		for (const name of new Set(names))
			if (await getCachedPages(transaction, [name])) retainedNames.push(name);
		return retainedNames;
	});
}

describe('setCachedPages', () => {
	it('stores the first two pages', async () => {
		const { database } = await createTestStore();
		const data = { pages: ['a', 'b', 'c'], pageParams: [null, '1', '2'] };
		await database.transaction((transaction) => setCachedPages(transaction, ['feed'], data));
		expect(await database.read((reader) => getCachedPages(reader, ['feed']))).toEqual({
			pages: ['a', 'b'],
			pageParams: [null, '1'],
		});
	});

	it('keeps the 100 latest lists', async () => {
		const names = Array.from({ length: 102 }, (_, index) => index);
		expect(await listRetainedNames(names, '')).toEqual(names.slice(2));
	});

	it('evicts the least recently stored list at the size limit', async () => {
		expect(await listRetainedNames(['a', 'b', 'a', 'c'], 'x'.repeat(900_000))).toEqual(['a', 'c']);
	});
});
