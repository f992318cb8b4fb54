import { deriveRecordId } from '@fernshade/core/schemas';
import { DAY_MS } from '@fernshade/core/time';
import fc from 'fast-check';
import { findRecord, getStoredRecords } from '@/database/recordRepository';
import { createTestDevice } from './createTestDevice';
import { createApiError, createTestSyncApi, listServerRecords } from './createTestSyncApi';
import { START_TIME, createSignRecord } from './recordFixtures';

const DEVICE_COUNT = 3;

// Few ids and small clock steps make conflicts and equal `updatedAt` values frequent.
const RECORD_IDS = ['a', 'b', 'c', 'd', 'e'].map((key) => deriveRecordId('earlySign', key));

const changeArbitrary = fc.record({
	id: fc.constantFrom(...RECORD_IDS),
	isDeletion: fc.constantFrom(false, false, true),
});

const faultArbitrary = fc.record({
	name: fc.constantFrom(
		'deliverRequest',
		'deliverRequest',
		'dropRequest',
		'dropResponse',
		'duplicateRequest',
		'delayRequest',
		'writeDuringRequest',
		'restartDuringRequest',
		'failNextCommit',
		'rejectToken',
	),
	change: changeArbitrary,
});

function createStepArbitrary(weight, name, fields) {
	const deviceIndex = fc.nat(DEVICE_COUNT - 1);
	return { weight, arbitrary: fc.record({ name: fc.constant(name), deviceIndex, ...fields }) };
}

const stepArbitrary = fc.oneof(
	createStepArbitrary(10, 'writeRecord', { change: changeArbitrary }),
	createStepArbitrary(8, 'syncDevice', { faults: fc.array(faultArbitrary, { maxLength: 4 }) }),
	createStepArbitrary(2, 'advanceClock', { durationMs: fc.constantFrom(1, 1000, DAY_MS) }),
	createStepArbitrary(2, 'deliverDelayedRequest'),
	createStepArbitrary(1, 'syncAllDevices'),
	createStepArbitrary(1, 'restartDevice'),
	createStepArbitrary(1, 'createBackup'),
	createStepArbitrary(1, 'restoreBackup'),
);

export const scenarioArbitrary = fc.record({
	clockOffsetsMs: fc.array(fc.constantFrom(0, DAY_MS, -DAY_MS), {
		minLength: DEVICE_COUNT,
		maxLength: DEVICE_COUNT,
	}),
	steps: fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
});

/** Creates a device whose next requests suffer the faults in its `faults` array, in order. */
async function createFaultyDevice(simulation, clockOffsetMs) {
	const faults = [];

	const faultHandlers = {
		deliverRequest: (send) => send(),
		dropRequest: () => Promise.reject(createApiError()),
		dropResponse: (send) => send().then(faultHandlers.dropRequest),
		duplicateRequest: (send) => send().then(send),
		delayRequest(send) {
			simulation.delayedRequests.push(send);
			return faultHandlers.dropRequest();
		},
		writeDuringRequest: (send, change) => send().finally(() => writeRecord(change)),
		restartDuringRequest: (send) =>
			send().finally(() => simulation.pendingRestarts.push(device.restart())),
		failNextCommit(send) {
			device.beforeStatement = (sql) => {
				if (sql !== 'commit' || isWriting) return;
				device.beforeStatement = () => {};
				throw new Error('SQLITE_IOERR');
			};
			return send();
		},
		rejectToken: () => Promise.reject(createApiError(401, 'unauthorized')),
	};

	const addFaults = (method) => (argument) => {
		const { name, change } = faults.shift() ?? { name: 'deliverRequest' };
		return faultHandlers[name](() => simulation.serverApi[method](argument), change);
	};

	let isWriting = false;
	async function writeRecord({ id, isDeletion }) {
		const note = `Version ${simulation.writtenVersions.length}`;
		isWriting = true;
		const version = await device.write(async (writer) => {
			const isLive = (await findRecord(writer.transaction, id)) !== null;
			if (!isLive) await writer.create('earlySign', createSignRecord({ id, note }));
			else if (isDeletion) await writer.remove(id);
			else await writer.update(id, { note });
			return (await getStoredRecords(writer.transaction, [id])).get(id);
		});
		isWriting = false;
		simulation.writtenVersions.push(version);
	}

	const device = await createTestDevice({
		syncApi: { pushRecords: addFaults('pushRecords'), pullRecords: addFaults('pullRecords') },
		clock: { now: () => simulation.nowMs + clockOffsetMs },
	});
	return Object.assign(device, { faults, writeRecord });
}

/**
 * Plays a scenario on a new account, then syncs every device twice without faults.
 *
 * @param {{ request: Function, createAccount: Function, createBackup: Function }} server
 * @param {object} scenario - A value of `scenarioArbitrary`.
 * @returns {Promise<{ writtenVersions: object[], serverRecords: object[],
 *   deviceStates: { records: object[], status: object }[] }>}
 */
export async function runScenario(server, { clockOffsetsMs, steps }) {
	const simulation = {
		serverApi: createTestSyncApi(server, await server.createAccount()),
		nowMs: Date.parse(START_TIME),
		writtenVersions: [],
		delayedRequests: [],
		pendingRestarts: [],
	};
	const devices = await Promise.all(
		clockOffsetsMs.map((offsetMs) => createFaultyDevice(simulation, offsetMs)),
	);
	let restoreBackup = await server.createBackup();

	const stepHandlers = {
		writeRecord: (device, { change }) => device.writeRecord(change),
		async syncDevice(device, { faults }) {
			device.faults.push(...faults);
			await device.sync();
			while (simulation.pendingRestarts.length > 0) await simulation.pendingRestarts.shift();
			device.faults.length = 0;
			device.beforeStatement = () => {};
		},
		advanceClock: (_, { durationMs }) => (simulation.nowMs += durationMs),
		// No device waits for this response, which is an error if the epoch has changed meanwhile.
		deliverDelayedRequest: () => Promise.allSettled([simulation.delayedRequests.pop()?.()]),
		syncAllDevices: () => Promise.all(devices.map((device) => device.sync())),
		restartDevice: (device) => device.restart(),
		createBackup: async () => (restoreBackup = await server.createBackup()),
		restoreBackup: () => restoreBackup(),
	};
	for (const step of steps) await stepHandlers[step.name](devices[step.deviceIndex], step);

	// The first round uploads every queue; the second distributes the result.
	await stepHandlers.syncAllDevices();
	await stepHandlers.syncAllDevices();

	const deviceStates = [];
	for (const device of devices) {
		deviceStates.push({ records: await device.listRecords(), status: device.getStatus() });
		await device.close();
	}
	const serverRecords = await listServerRecords(simulation.serverApi);
	return { writtenVersions: simulation.writtenVersions, serverRecords, deviceStates };
}
