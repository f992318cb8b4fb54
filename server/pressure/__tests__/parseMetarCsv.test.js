import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { METAR_HEADER } from '../../testing/pressure.js';
import { parseMetarCsv } from '../parseMetarCsv.js';

const ROW = 'XAAA 151150Z 27005KT A2992,XAAA,2026-03-15T11:50:00Z,42.57,-99.99,29.92,86';
const EXPECTED_READING = {
	stationId: 'XAAA',
	latitude: 42.57,
	longitude: -99.99,
	observedAt: new Date('2026-03-15T11:50:00Z'),
	pascals: 101_321,
};

const parseRows = (...rows) => parseMetarCsv([METAR_HEADER, ...rows].join('\n'));

describe('parseMetarCsv', () => {
	it('reads a file alike however it was saved', () => {
		const text = `${METAR_HEADER}\n${ROW}\n`;
		const mapCells = (transform) =>
			text.replace(/.+/g, (line) => transform(line.split(',')).join());
		for (const variant of [
			text,
			`No errors\nNo warnings\n96 ms\ndata source=metars\n1 results\n${text}`,
			`\uFEFF${text.replaceAll('\n', '\r\n')},,,,,,\r\n\r\n`,
			text.replaceAll(',', ';').replaceAll('.', ','),
			text.replaceAll(',', '\t'),
			text.replaceAll(',', ', ').toUpperCase(),
			text.replace('T11:50:00Z', ' 11:50'),
			text.replace('T11:50:00Z', 'T12:50:00.000+01:00'),
			text.replace('T11:50:00Z', ' 06:50:00-0500'),
			text.replace('42.57', '4.257E+01'),
			mapCells((cells) => cells.map((cell) => `"${cell}"`)),
			mapCells((cells) => cells.reverse()),
		]) {
			assert.deepEqual(
				parseMetarCsv(variant).map(({ reading }) => reading),
				[EXPECTED_READING],
				variant,
			);
		}
	});

	it('prefers a Q group before the remarks to the rounded inches', () => {
		for (const [group, expectedPascals] of [
			['Q1013 NOSIG', 101_300],
			['30/26Q1013', 101_300],
			['Q0998=', 99_800],
			['A2992 RMK Q1001', 101_321],
			['Q////', 101_321],
		]) {
			assert.equal(
				parseRows(ROW.replace('A2992', group))[0].reading.pascals,
				expectedPascals,
				group,
			);
		}
	});

	it('gives the line and reason of an unusable row, and reads on', () => {
		for (const [row, expectedReason] of [
			[ROW.replace('29.92', ''), /no altimeter/],
			[ROW.replace('29.92', '0.00'), /no altimeter/],
			[ROW.replace('29.92', 'N/A'), /not a number/],
			[ROW.replace('29.92', '2.99'), /outside 850–1090 hPa/],
			[ROW.replace('A2992', 'Q1091'), /outside 850–1090 hPa/],
			[ROW.replace('42.57', '-99.9900'), /unknown position/],
			[ROW.replace('42.57,-99.99', ','), /unknown position/],
			[ROW.replace(',XAAA', ','), /station_id/],
			[ROW.replace('2026-03-15T11:50:00Z', '03/04/2026 11:50'), /observation_time/],
			[ROW.replace('03-15', '02-30'), /observation_time/],
			[ROW.slice(0, -4), /incomplete/],
			[`"${ROW}`, /incomplete/],
		]) {
			const [skippedRow, nextRow] = parseRows(row, ROW);
			assert.match(skippedRow.reason, expectedReason, row);
			assert.equal(skippedRow.lineNumber, 2);
			assert.deepEqual(nextRow.reading, EXPECTED_READING);
		}
	});

	it('names the missing columns', () => {
		assert.throws(
			() => parseMetarCsv(METAR_HEADER.replace('altim_in_hg', 'altim')),
			/lacks altim_in_hg$/,
		);
		for (const text of ['', '<html>Not found</html>'])
			assert.throws(() => parseMetarCsv(text), { code: 'missing_columns' });
	});
});
