import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { estimateWidth, fitList, fitText } from '../viewModel/textFitting.js';

describe('fitText', () => {
	const width = estimateWidth('dark room');

	it('keeps a text that fits exactly, with its white space collapsed', () => {
		assert.deepEqual(fitText(' dark\n\u202Eroom ', { width }), {
			text: 'dark room',
			lineCount: 1,
			isTruncated: false,
		});
	});

	it('wraps at spaces and truncates the last line', () => {
		assert.equal(fitText('dark room dark room', { width, maxLineCount: 3 }).lineCount, 2);
		assert.equal(
			fitText('dark room dark rooms', { width, maxLineCount: 2 }).text,
			'dark room dark roo…',
		);
	});

	it('never splits a surrogate pair', () => {
		assert.match(fitText('🧊'.repeat(50), { width }).text, /^🧊+…$/u);
	});
});

describe('fitList', () => {
	const entries = ['Propranolol', 'Candesartan', 'Amitriptyline', 'Erenumab'];

	for (const expected of [
		entries.join(', '),
		'Propranolol, Candesartan, and 2 more',
		'Prop…, and 3 more',
	]) {
		it(`fits "${expected}"`, () => {
			const bounds = { width: estimateWidth(expected) + 1, separator: ', ' };
			assert.equal(fitList(entries, bounds).text, expected);
		});
	}
});
