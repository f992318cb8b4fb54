import { generateRecords } from '../support/api.js';
import { buildAttackRecords, buildDoseRecord } from '../support/records.js';
import { createScreenEntry } from '../support/screenEntries.js';

function buildDetailedAttack(options) {
	const records = buildAttackRecords({
		startHoursAgo: 3.7,
		levels: [5, 6, 8, 4],
		symptoms: ['nausea', 'light_sensitivity', 'one_sided_pain'],
		triggers: ['poor_sleep'],
		...options,
	});
	return [...records, buildDoseRecord(2.3, { attackId: records[0].id })];
}

const buildEndedAttack = () =>
	buildDetailedAttack({
		endHoursAgo: 0.2,
		helpedNote: 'Dark room and a cold pack.',
		disabilityLevel: 'partial',
	});

export default [
	createScreenEntry('attacks-home-empty', 'Log attack', { expectedText: 'No attacks logged yet' }),
	createScreenEntry('attacks-home', 'Log attack', {
		buildRecords: generateRecords,
		expectedText: /^Last attack/,
	}),
	createScreenEntry('attacks-home-ongoing', 'End attack', {
		buildRecords: buildDetailedAttack,
		expectedText: 'Attack in progress',
	}),
	createScreenEntry('attacks-home-ended', 'Add what helped', {
		buildRecords: buildDetailedAttack,
		buttons: ['End attack'],
		expectedText: /^That one lasted/,
	}),
	createScreenEntry('attacks-quick-log', 'Save', {
		buildRecords: buildEndedAttack,
		buttons: ['Log attack'],
		expectedText: 'Attack logged',
	}),
	createScreenEntry('attacks-follow-up', 'Done', {
		buildRecords: buildEndedAttack,
		path: ([{ id }]) => `/follow-up?id=${id}`,
		expectedText: 'How did it go?',
	}),
	createScreenEntry('attacks-end-prompt', 'It ended then', {
		buildRecords: () => buildAttackRecords({ startHoursAgo: 80, levels: [5, 3] }),
		expectedText: 'When did it end?',
	}),
	createScreenEntry('attacks-detail', 'Edit', {
		buildRecords: buildEndedAttack,
		path: ([{ id }]) => `/attacks/${id}`,
		expectedText: 'Pain over time',
	}),
	createScreenEntry('attacks-deletion', 'Cancel', {
		buildRecords: buildEndedAttack,
		path: ([{ id }]) => `/attacks/${id}`,
		buttons: ['Delete attack'],
		expectedText: 'Delete this attack?',
	}),
	createScreenEntry('attacks-editor', 'Save', {
		buildRecords: buildEndedAttack,
		path: ([{ id }]) => `/attack-editor?id=${id}`,
		buttons: [/^Symptoms/],
		expectedText: 'Brain fog',
	}),
	createScreenEntry('attacks-past', 'Save', {
		path: '/past-attack',
		buttons: [/^Started, date/],
		expectedText: 'Past attack',
	}),
	createScreenEntry('attacks-pain-point', 'Save', {
		buildRecords: buildEndedAttack,
		path: ([attack, point]) => `/pain-point?id=${attack.id}&painPointId=${point.id}`,
		expectedText: 'Edit pain point',
	}),
	createScreenEntry('attacks-history', 'Add an entry', {
		buildRecords: generateRecords,
		path: '/history',
		expectedText: /^Attack ·/,
	}),
	createScreenEntry('attacks-history-add', 'Past attack', {
		path: '/history',
		buttons: ['Add an entry'],
		expectedText: 'Past attack',
	}),
];
