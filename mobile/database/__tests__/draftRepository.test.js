import { createTestStore } from '@/testing/createTestStore';
import { createDraftWriter, getDraft } from '../draftRepository';

async function createFixture() {
	const { database } = await createTestStore();
	return {
		transaction: jest.spyOn(database, 'transaction'),
		saveDraft: createDraftWriter(database, 'reply:1'),
		readDraft: () => database.read((reader) => getDraft(reader, 'reply:1')),
	};
}

describe('createDraftWriter', () => {
	it('stores the latest of several waiting drafts in one write, and deletes on null', async () => {
		const { transaction, saveDraft, readDraft } = await createFixture();
		await Promise.all(['a', 'ab', 'abc'].map((body) => saveDraft({ body })));
		expect(await readDraft()).toEqual({ body: 'abc' });
		expect(transaction).toHaveBeenCalledTimes(1);

		await saveDraft(null);
		expect(await readDraft()).toBeNull();
	});

	it('writes again after a transaction failed to begin', async () => {
		const { transaction, saveDraft, readDraft } = await createFixture();
		transaction.mockRejectedValueOnce(new Error('database is locked'));
		await expect(saveDraft({ body: 'a' })).rejects.toThrow('database is locked');
		await saveDraft({ body: 'ab' });
		expect(await readDraft()).toEqual({ body: 'ab' });
	});
});
