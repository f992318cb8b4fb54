import { DEFAULT_PROFILE } from '@fernshade/core/profile';
import { createTestStore } from '@/testing/createTestStore';
import { loadProfileStore } from '../profileStore';
import { useToastStore } from '../toastStore';

async function createFixture() {
	const { database } = await createTestStore();
	const serverProfile = { ...DEFAULT_PROFILE };
	const apiClient = {
		get: async () => ({ ...serverProfile }),
		patch: jest.fn(async (_path, changes) => {
			if (changes.displayName === 'Refused')
				throw Object.assign(new Error(), { code: 'invalid_request' });
			return { ...Object.assign(serverProfile, changes) };
		}),
	};
	const loadStore = () => loadProfileStore({ database, apiClient });
	const store = await loadStore();
	return { ...store.getState(), store, loadStore, apiClient, serverProfile };
}

describe('loadProfileStore', () => {
	it("keeps an offline change across a restart, then merges it with another device's", async () => {
		const { updateProfile, syncProfile, loadStore, apiClient, serverProfile } =
			await createFixture();
		await updateProfile({ migraineMode: true });
		apiClient.patch.mockRejectedValueOnce(new Error('Network Error'));
		await expect(syncProfile()).rejects.toThrow('Network Error');
		serverProfile.handedness = 'left';

		const store = await loadStore();
		expect(store.getState().profile.migraineMode).toBe(true);
		await store.getState().syncProfile();
		expect(serverProfile).toMatchObject({ migraineMode: true, handedness: 'left' });
		expect(store.getState()).toMatchObject({ profile: serverProfile, pendingChanges: null });
	});

	it('keeps only the changes made during a request pending', async () => {
		const { updateProfile, syncProfile, store } = await createFixture();
		await updateProfile({ theme: 'light', textScale: 1.5 });
		await Promise.all([syncProfile(), updateProfile({ textScale: 2 })]);
		expect(store.getState().profile).toMatchObject({ theme: 'light', textScale: 2 });
		expect(store.getState().pendingChanges).toEqual({ textScale: 2 });
	});

	it('reverts and reports a refused value, and still sends the others', async () => {
		const { updateProfile, syncProfile, store, serverProfile } = await createFixture();
		await updateProfile({ displayName: 'Refused', onboardingCompleted: true });
		await syncProfile();
		expect(serverProfile).toMatchObject({ displayName: null, onboardingCompleted: true });
		expect(store.getState()).toMatchObject({ profile: serverProfile, pendingChanges: null });
		expect(useToastStore.getState().toast.isError).toBe(true);
	});
});
