import Papa from 'papaparse';

export const MIGRAINE_BUDDY_HEADERS = [
	'#',
	'Started',
	'Lasted',
	'Start UTC Offset (min)',
	'End UTC Offset (min)',
	'Geohash',
	'Attack Types',
	'Attack Location',
	'Pain Level',
	'Affected Activities',
	'Potential Triggers',
	'Symptoms',
	'Most Bothersome Symptom',
	'Premonitory Symptoms',
	'Pain Positions',
	...['Medication', 'Non Drug Relief Methods'].flatMap((subject) =>
		['Helpful', 'Somewhat Helpful', 'Unhelpful', 'Unsure'].map((rating) => `${rating} ${subject}`),
	),
	'Notes',
];

const DEFAULT_CELLS = {
	Started: '3/21/25 18:05',
	Lasted: '02h 30m',
	'Start UTC Offset (min)': '60',
	'End UTC Offset (min)': '60',
};

/**
 * Creates a CSV in Migraine Buddy's layout. The first attack is in row 5.
 *
 * @param {Record<string, string>[]} attacks - The cells of each attack, by header.
 * @param {{ headers?: string[] }} [options] - Further keys configure Papa Parse.
 * @returns {string}
 */
export function createMigraineBuddyCsv(
	attacks,
	{ headers = MIGRAINE_BUDDY_HEADERS, ...config } = {},
) {
	const attackRows = attacks.map((cells, index) =>
		headers.map((header) => ({ '#': index + 1, ...DEFAULT_CELLS, ...cells })[header] ?? ''),
	);
	const eventRows = [
		['Date', 'Time Period', 'Description', 'Notes'],
		['1/2/25', '3 days', 'Cold', 'Started; lasted a while'],
	];
	const rows = [...eventRows, [], headers, ...attackRows];
	return Papa.unparse(rows, { quotes: true, newline: '\n', ...config });
}
