import { randomUUID } from 'node:crypto';

export const START_TIME = '2026-06-15T12:00:00.000Z';

/**
 * Creates an early sign in the wire format.
 *
 * @param {object} [overrides]
 * @returns {object}
 */
export function createSignRecord(overrides) {
	return {
		type: 'earlySign',
		id: randomUUID(),
		updatedAt: START_TIME,
		deleted: false,
		at: START_TIME,
		signs: ['yawning'],
		note: '',
		...overrides,
	};
}

/**
 * Creates early signs in the wire format.
 *
 * @param {number} recordCount
 * @param {object} [overrides]
 * @returns {object[]}
 */
export function createSignRecords(recordCount, overrides) {
	return Array.from({ length: recordCount }, () => createSignRecord(overrides));
}

/**
 * Writes early signs on a test device, in one transaction.
 *
 * @param {{ write: Function }} device
 * @param {number} recordCount
 * @param {object} [overrides]
 * @returns {Promise<object[]>} The stored records.
 */
export function writeSigns(device, recordCount, overrides) {
	return device.write(async (writer) => {
		const signs = [];
		for (const fields of createSignRecords(recordCount, overrides)) {
			signs.push(await writer.create('earlySign', fields));
		}
		return signs;
	});
}
