import { QueryObserver } from '@tanstack/react-query';
import { listUnendedAttacks } from '@/database/attackRepository';
import { startAttack } from '@/database/attackWrites';
import { createTestStore } from '@/testing/createTestStore';
import { createQueryClient, invalidateTrackingQueries, TRACKING_QUERY_KEY } from '../queryClient';

describe('invalidateTrackingQueries', () => {
	// TanStack Query does not restart a first fetch. The database's queue settles it before the write.
	it('reloads a query whose first read was in flight when a write began', async () => {
		const { store } = await createTestStore();
		const queryClient = createQueryClient();
		let invalidation;
		store.subscribe(() => {
			invalidation = invalidateTrackingQueries(queryClient);
		});
		const observer = new QueryObserver(queryClient, {
			queryKey: TRACKING_QUERY_KEY,
			queryFn: () => store.read(listUnendedAttacks),
		});
		const attackCounts = [];
		const unsubscribe = observer.subscribe(({ data }) => attackCounts.push(data?.length));

		await store.write(startAttack);
		await invalidation;
		unsubscribe();
		queryClient.clear();
		expect([...new Set(attackCounts)]).toEqual([undefined, 0, 1]);
	});
});
