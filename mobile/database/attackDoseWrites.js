import { MINUTE_MS, toEpochMs } from '@fernshade/core/time';
import { loadAttackEvents } from './attackRepository';
import { listDoses } from './doseRepository';

/**
 * Attaches the doses without an attack that lie in an attack's window, which includes the minute
 * before its start, as in `findAttackForDose`. An attack in progress also detaches its earlier
 * doses. An ended one keeps them, because their time may only be the default: its former start.
 *
 * @param {object} writer - A `RecordWriter`.
 * @param {object} attack - With its new `startAt` and `endAt`.
 * @returns {Promise<void>}
 */
export async function reassignAttackDoses(writer, attack) {
	const startMs = toEpochMs(attack.startAt) - MINUTE_MS + 1;
	const endMs = attack.endAt ? toEpochMs(attack.endAt) : undefined;
	const changesById = new Map();

	for (const { id, attackId } of await listDoses(writer.transaction, startMs, endMs)) {
		if (attackId === null) changesById.set(id, { attackId: attack.id });
	}
	if (!attack.endAt) {
		for (const { id, takenAt } of (await loadAttackEvents(writer.transaction, attack)).doses) {
			if (toEpochMs(takenAt) < startMs) changesById.set(id, { attackId: null });
		}
	}
	await writer.updateMany(changesById);
}
