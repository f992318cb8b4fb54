import { createMemorySyncServer } from '@fernshade/dev/sync/memorySyncServer';
import fc from 'fast-check';
import { runScenario, scenarioArbitrary } from '@/testing/sync/simulation';

const SEED = Number(process.env.SYNC_SIMULATION_SEED ?? 1);
const MEMORY_RUN_COUNT = Number(process.env.SYNC_SIMULATION_RUNS ?? 200);
const TIMEOUT_MS = MEMORY_RUN_COUNT * 1000;

function listLatestVersions(versions, id) {
	const recordVersions = versions.filter((version) => version.id === id);
	const latestMs = Math.max(...recordVersions.map((version) => Date.parse(version.updatedAt)));
	return recordVersions.filter((version) => Date.parse(version.updatedAt) === latestMs);
}

function assertConvergence(getServer, runCount) {
	const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
		const { writtenVersions, serverRecords, deviceStates } = await runScenario(
			getServer(),
			scenario,
		);

		const expectedIds = [...new Set(writtenVersions.map((version) => version.id))].sort();
		expect(serverRecords.map((record) => record.id)).toEqual(expectedIds);
		for (const record of serverRecords) {
			expect(listLatestVersions(writtenVersions, record.id)).toContainEqual(record);
		}
		for (const { records, status } of deviceStates) {
			expect(records).toEqual(serverRecords);
			expect(status).toMatchObject({ pendingCount: 0, rejectedCount: 0, lastError: null });
		}
	});
	return fc.assert(property, { seed: SEED, numRuns: runCount });
}

describe('three devices under random faults', () => {
	it(
		`converge on the latest versions in ${MEMORY_RUN_COUNT} runs on the in-memory server`,
		() => assertConvergence(() => createMemorySyncServer({ pageSize: 2 }), MEMORY_RUN_COUNT),
		TIMEOUT_MS,
	);
});
