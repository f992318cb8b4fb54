import {
	DISABILITY_LABELS,
	DRUG_CLASS_LABELS,
	getChipLabel,
	HELPED_LABELS,
	OUTCOME_LABELS,
} from '../catalogs/index.js';
import { compareEventTimes, getLocalDate, getLocalTime, MINUTE_MS } from '../time/index.js';

/** The header of each column, in file order. */
export const CSV_HEADERS = {
	recordType: 'Record type',
	start: 'Start',
	end: 'End',
	durationMinutes: 'Duration (minutes)',
	status: 'Status',
	peakPain: 'Peak pain',
	painLevel: 'Pain level',
	symptoms: 'Symptoms',
	triggers: 'Triggers',
	warningSigns: 'Warning signs',
	disability: 'Stopped usual activities',
	helpedNote: 'What helped',
	note: 'Note',
	medication: 'Medication',
	strength: 'Strength',
	drugClass: 'Medication class',
	use: 'Medication use',
	helped: 'Medication helped',
	outcome: 'Early sign outcome',
	hectopascals: 'Pressure (hPa)',
	stationId: 'Weather station',
	checkInTime: 'Check-in time',
	checkInDays: 'Check-in days',
	startZone: 'Start time zone',
	endZone: 'End time zone',
	id: 'Record ID',
	attackId: 'Attack ID',
	earlySignId: 'Early sign ID',
};

const WEEKDAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const LIST_SEPARATOR = '; ';

const formatChips = (chips = []) => chips.map(getChipLabel).join(LIST_SEPARATOR);
const formatWallClock = (eventTime) => `${getLocalDate(eventTime)} ${getLocalTime(eventTime)}`;
// The prefix keeps a spreadsheet from evaluating the offset as a formula.
const formatZone = (eventTime) => `UTC${eventTime.endsWith('Z') ? '+00:00' : eventTime.slice(-6)}`;

const getStartCells = (at) => ({ start: formatWallClock(at), startZone: formatZone(at) });

const getEndCells = ({ startAt, endAt }) => ({
	end: formatWallClock(endAt),
	endZone: formatZone(endAt),
	durationMinutes: Math.floor(compareEventTimes(endAt, startAt) / MINUTE_MS),
});

const getDrugCells = ({ name, strength, drugClass, isAcute }) => ({
	medication: name,
	strength,
	drugClass: Object.hasOwn(DRUG_CLASS_LABELS, drugClass) ? DRUG_CLASS_LABELS[drugClass] : drugClass,
	use: isAcute ? 'Acute' : 'Preventive',
});

const CELL_GETTERS = {
	attack: (attack, peakPainByAttackId) => ({
		recordType: 'Attack',
		...getStartCells(attack.startAt),
		...(attack.endAt && getEndCells(attack)),
		status: attack.endAt ? 'Ended' : 'In progress',
		peakPain: peakPainByAttackId.get(attack.id),
		symptoms: formatChips(attack.symptoms),
		triggers: formatChips(attack.triggers),
		warningSigns: formatChips(attack.warningSigns),
		disability: DISABILITY_LABELS[attack.disabilityLevel],
		helpedNote: attack.helpedNote,
		note: attack.note,
		earlySignId: attack.earlySignId,
	}),
	painPoint: (point) => ({
		recordType: 'Pain point',
		...getStartCells(point.at),
		painLevel: point.level,
		attackId: point.attackId,
	}),
	medicationDose: (dose) => ({
		recordType: 'Medication dose',
		...getStartCells(dose.takenAt),
		...getDrugCells(dose),
		helped: HELPED_LABELS[dose.helped],
		attackId: dose.attackId,
	}),
	earlySign: (sign) => ({
		recordType: 'Early sign',
		...getStartCells(sign.at),
		warningSigns: formatChips(sign.signs),
		note: sign.note,
		outcome: OUTCOME_LABELS[sign.outcome],
		attackId: sign.attackId,
	}),
	cycleEntry: (entry) => ({ recordType: 'Period', start: entry.startDate, end: entry.endDate }),
	pressureReading: (reading) => ({
		recordType: 'Pressure reading',
		...getStartCells(reading.observedAt),
		hectopascals: Math.round(reading.pascals) / 100,
		stationId: reading.stationId,
	}),
	checkInSchedule: (schedule) => ({
		recordType: 'Check-in schedule',
		status: schedule.enabled ? 'On' : 'Off',
		checkInTime: schedule.timeLocal,
		checkInDays: schedule.days.map((day) => WEEKDAY_LABELS[day]).join(LIST_SEPARATOR),
	}),
	medication: (medication) => ({
		recordType: 'Medication',
		start: medication.startDate,
		end: medication.endDate,
		...getDrugCells(medication),
	}),
	attackFreeDay: (day) => ({ recordType: 'Attack-free day', start: day.date }),
	noticeDismissal: (dismissal) => ({
		recordType: 'Notice dismissal',
		...getStartCells(dismissal.dismissedAt),
	}),
};

const COLUMN_KEYS = Object.keys(CSV_HEADERS);

/**
 * Converts a record to a CSV row. A column that does not apply to its type is undefined.
 *
 * @param {object} record - With its `type` and derived fields.
 * @param {Map<string, number>} peakPainByAttackId
 * @returns {unknown[]} In the order of `CSV_HEADERS`.
 */
export function createCsvRow(record, peakPainByAttackId) {
	const cells = CELL_GETTERS[record.type](record, peakPainByAttackId);
	cells.id = record.id;
	return COLUMN_KEYS.map((key) => cells[key]);
}
