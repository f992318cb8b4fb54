import { buildRecord, getTimeHoursAgo } from '../support/api.js';
import { buildAttackRecords } from '../support/records.js';
import { createScreenEntry } from '../support/screenEntries.js';

const buildLinkedSign = () => [
	buildRecord('earlySign', { at: getTimeHoursAgo(16), signs: ['yawning', 'stiff_neck'] }),
	...buildAttackRecords({ startHoursAgo: 5.5, endHoursAgo: 1, levels: [6] }),
];

export default [
	createScreenEntry('early-signs-editor', 'Save', {
		buildRecords: buildLinkedSign,
		path: ([sign]) => `/early-sign?id=${sign.id}`,
		expectedText: 'Food cravings',
	}),
	createScreenEntry('early-signs-linked', /^Yawning/, {
		buildRecords: buildLinkedSign,
		path: ([, attack]) => `/attacks/${attack.id}`,
		expectedText: /^Early sign, .* before$/,
	}),
];
