import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { collapseBlankLines } from '../collapseBlankLines.js';

describe('collapseBlankLines', () => {
	it('keeps line breaks, paragraphs and indentation', () => {
		assert.equal(collapseBlankLines('One\r\ntwo\n\n  three'), 'One\ntwo\n\n  three');
	});

	it('reduces a run of any line terminator to one blank line', () => {
		for (const terminator of ['\n', '\r\n', '\n \t\n', '\u2028']) {
			assert.equal(collapseBlankLines(`One${terminator.repeat(1000)}two`), 'One\n\ntwo');
		}
	});
});
