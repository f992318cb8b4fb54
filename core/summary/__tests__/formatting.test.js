import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE_MS } from '../../time/index.js';
import { formatPercent, formatRoundedDuration } from '../index.js';

describe('formatPercent', () => {
	it('rounds an exact half up', () => {
		assert.deepEqual([23 / 40, 1 / 8, 1 / 3].map(formatPercent), ['58%', '13%', '33%']);
	});
});

describe('formatRoundedDuration', () => {
	it('uses minutes below an hour and a decimal below ten hours, rounding half up', () => {
		assert.deepEqual(
			[0.4, 59, 60, 69, 599, 630].map((minutes) =>
				formatRoundedDuration(minutes * MINUTE_MS).replace('\u00a0', ' '),
			),
			['<1 min', '59 min', '1 h', '1.2 h', '10 h', '11 h'],
		);
	});
});
