import { MAX_HELPED_NOTE_LENGTH, MAX_NAME_LENGTH } from '../../schemas/index.js';
import { parseList } from './cells.js';
import { convertToChips } from './chips.js';
import { parseMedication } from './medications.js';

const CHIP_COLUMNS = {
	Symptoms: 'symptoms',
	'Potential Triggers': 'triggers',
	'Premonitory Symptoms': 'warningSigns',
};

const MEDICATION_COLUMNS = {
	'Helpful Medication': 'yes',
	'Somewhat Helpful Medication': 'yes',
	'Unhelpful Medication': 'no',
	'Unsure Medication': 'unsure',
};

const RELIEF_HEADER = 'Helpful Non Drug Relief Methods';
const PARTIAL_RELIEF_HEADER = 'Somewhat Helpful Non Drug Relief Methods';

/** The headers of the columns that `parseAttackDetails` maps to fields. */
export const DETAIL_HEADERS = [
	...Object.keys(CHIP_COLUMNS),
	...Object.keys(MEDICATION_COLUMNS),
	RELIEF_HEADER,
	PARTIAL_RELIEF_HEADER,
	'Notes',
];

/**
 * Reads the chips, doses and notes of an attack from its row. Text that fits no field is appended
 * to the note, after its column's header.
 *
 * @param {(header: string) => string} getCell
 * @param {[string, string][]} unmappedCells - The header and cell of each column without a field.
 * @returns {{ fields: object, doses: object[] }}
 */
export function parseAttackDetails(getCell, unmappedCells) {
	const fields = {};
	const doses = [];
	const noteLines = [getCell('Notes')];

	function appendToNote(header, items) {
		if (items.length > 0) noteLines.push(`${header && `${header}: `}${items.join(', ')}`);
	}

	for (const [header, field] of Object.entries(CHIP_COLUMNS)) {
		const items = parseList(getCell(header));
		const longItems = items.filter((item) => item.length > MAX_NAME_LENGTH);
		fields[field] = convertToChips(items.filter((item) => !longItems.includes(item)));
		appendToNote(header, longItems);
	}

	for (const [header, helped] of Object.entries(MEDICATION_COLUMNS)) {
		for (const entry of parseList(getCell(header))) {
			const medication = parseMedication(entry);
			doses.push({ ...medication.fields, helped });
			if (medication.hasExtraDetail) appendToNote(header, [entry]);
		}
	}

	const reliefMethods = [
		...parseList(getCell(RELIEF_HEADER)),
		...parseList(getCell(PARTIAL_RELIEF_HEADER)).map((method) => `${method} (somewhat)`),
	];
	const helpedNote = reliefMethods.join(', ');
	if (helpedNote.length <= MAX_HELPED_NOTE_LENGTH) fields.helpedNote = helpedNote;
	else appendToNote(RELIEF_HEADER, reliefMethods);

	for (const [header, cell] of unmappedCells) appendToNote(header, parseList(cell));
	fields.note = noteLines.filter(Boolean).join('\n');
	return { fields, doses };
}
