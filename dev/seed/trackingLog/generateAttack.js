import { HOUR_MS, MINUTE_MS, toEventTime } from '@fernshade/core/time';
import { generateDose, generateEarlySign } from './entries.js';
import {
	ATTACK_NOTES,
	GEPANT,
	HELPED_NOTES,
	HELPED_PROBABILITIES,
	NSAID,
	SYMPTOM_PROBABILITIES,
	TRIGGER_PROBABILITIES,
	TRIPTAN,
	WARNING_SIGN_PROBABILITIES,
} from './memberProfile.js';
import { createRecord, getLocalEpochMs } from './records.js';

const FIRST_MEDICATIONS = [...Array(7).fill(TRIPTAN), NSAID, NSAID, GEPANT];

const getDurationMs = (random, minimumHours, maximumHours) =>
	random.getInteger(minimumHours * 60, maximumHours * 60) * MINUTE_MS;

/** Pain rises to its peak in the first hours and then subsides. */
function planPainPoints(random, { startMs, endMs, peakLevel }) {
	const peakMs = startMs + getDurationMs(random, 1, 2);
	const declineCount = random.getInteger(1, 3);
	const finalLevel = random.getInteger(1, 2);
	const declineMinutes = (endMs - peakMs) / MINUTE_MS - random.getInteger(15, 50);
	const decline = Array.from({ length: declineCount }, (_, index) => {
		const progress = (index + 1) / declineCount;
		return {
			atMs: peakMs + Math.round(declineMinutes * progress) * MINUTE_MS,
			level: Math.round(peakLevel - (peakLevel - finalLevel) * progress),
		};
	});
	const onsetLevel = Math.max(2, peakLevel - random.getInteger(2, 4));
	return [{ atMs: startMs, level: onsetLevel }, { atMs: peakMs, level: peakLevel }, ...decline];
}

/** A first dose, often with an NSAID; a second if it failed; another on the next morning. */
function planDoses(random, { date, startMs, endMs, medication, hasHelped, isChronic }) {
	const takenMs = startMs + getDurationMs(random, 0.25, 1);
	const doses = [{ medication, takenMs, hasHelped }];
	if (medication !== NSAID && random.getBoolean(isChronic ? 0.65 : 0.15)) {
		doses.push({ medication: NSAID, takenMs: takenMs + getDurationMs(random, 0.5, 1), hasHelped });
	}
	if (!hasHelped) {
		doses.push({
			medication: medication === NSAID ? TRIPTAN : medication,
			takenMs: takenMs + getDurationMs(random, 2, 3),
			hasHelped: random.getBoolean(0.5),
		});
	}
	doses.push({
		medication: TRIPTAN,
		takenMs: getLocalEpochMs(date, 24 + 7, random.getInteger(0, 90)),
		hasHelped: random.getBoolean(HELPED_PROBABILITIES.get(TRIPTAN)),
	});
	return doses.filter((dose) => dose.takenMs + HOUR_MS < endMs);
}

function getDisabilityLevel(peakLevel) {
	if (peakLevel >= 8) return 'complete';
	return peakLevel >= 5 ? 'partial' : 'none';
}

/**
 * Generates an ended attack with its pain points, its doses and sometimes an early sign. All of
 * them are dated at the attack's end, so a log holds either all or none.
 *
 * @param {object} random
 * @param {{ date: string, startMs: number, latestEndMs: number, isChronic: boolean,
 *   isPerimenstrual: boolean, hasPressureDrop: boolean }} plan - `latestEndMs` is at least four
 *   hours after `startMs`.
 * @returns {object[]} The attack first.
 */
export function generateAttack(random, plan) {
	const { startMs, latestEndMs, isPerimenstrual, hasPressureDrop } = plan;
	const medication = random.pickItem(FIRST_MEDICATIONS);
	const hasHelped = random.getBoolean(HELPED_PROBABILITIES.get(medication));
	const durationMs = hasHelped ? getDurationMs(random, 4, 9) : getDurationMs(random, 10, 38);
	const endMs = Math.min(startMs + durationMs, latestEndMs);
	const peakLevel = hasHelped ? random.getInteger(3, 7) : random.getInteger(6, 9);
	const helpedNotes = hasHelped ? HELPED_NOTES.withRelief : HELPED_NOTES.withoutRelief;
	const startAt = toEventTime(startMs);

	const attack = createRecord(
		'attack',
		{ naturalKey: [startAt], updatedMs: endMs },
		{
			startAt,
			endAt: toEventTime(endMs),
			status: 'ended',
			symptoms: random.pickKeys({ ...SYMPTOM_PROBABILITIES, vomiting: peakLevel >= 8 ? 0.3 : 0 }),
			triggers: random.pickKeys({
				...TRIGGER_PROBABILITIES,
				hormones: isPerimenstrual ? 0.7 : 0,
				weather: hasPressureDrop ? 0.4 : 0,
			}),
			warningSigns: random.getBoolean(0.35) ? random.pickKeys(WARNING_SIGN_PROBABILITIES) : [],
			helpedNote: random.getBoolean(0.4) ? random.pickItem(helpedNotes) : '',
			note: random.getBoolean(0.15) ? random.pickItem(ATTACK_NOTES) : '',
			disabilityLevel: random.getBoolean(0.9) ? getDisabilityLevel(peakLevel) : null,
		},
	);
	const painPoints = planPainPoints(random, { startMs, endMs, peakLevel }).map(
		({ atMs, level }) => {
			const at = toEventTime(atMs);
			const version = { naturalKey: [at], updatedMs: endMs };
			return createRecord('painPoint', version, { attackId: attack.id, at, level });
		},
	);
	const doses = planDoses(random, { ...plan, endMs, medication, hasHelped }).map((dose) =>
		generateDose(random, { ...dose, attackId: attack.id, updatedMs: endMs }),
	);

	// The sign of a morning attack is noticed on the previous evening, not during the night.
	const isMorningAttack = startMs < getLocalEpochMs(plan.date, 12);
	const leadTimeMs = isMorningAttack ? getDurationMs(random, 10, 14) : getDurationMs(random, 1, 5);
	const earlySigns = random.getBoolean(0.45)
		? [generateEarlySign(random, { atMs: startMs - leadTimeMs, updatedMs: endMs })]
		: [];
	return [attack, ...painPoints, ...doses, ...earlySigns];
}
