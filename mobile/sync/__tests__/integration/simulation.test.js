import fc from 'fast-check';
import { describeEachServer } from '@/testing/sync/describeEachServer';
import { runScenario, scenarioArbitrary } from '@/testing/sync/simulation';

const SEED = Number(process.env.SYNC_SIMULATION_SEED ?? 1);
const RUN_COUNTS = { memory: Number(process.env.SYNC_SIMULATION_RUNS ?? 200), postgres: 20 };
const TIMEOUT_PER_RUN_MS = 10_000;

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

describeEachServer(
	(getServer, serverType) => {
		const runCount = RUN_COUNTS[serverType];
		it(
			`converges on the latest versions in ${runCount} runs of three devices`,
			() => assertConvergence(getServer, runCount),
			runCount * TIMEOUT_PER_RUN_MS,
		);
	},
	{ pageSize: 2 },
);
