import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { displayNameSchema } from '../index.js';

function assertIssueCode(names, expectedCode) {
	for (const name of names) {
		const codes = displayNameSchema.safeParse(name).error?.issues.map(({ params }) => params.code);
		assert.deepEqual(codes, [expectedCode], JSON.stringify(name));
	}
}

describe('displayNameSchema', () => {
	it('accepts and trims names in any script', () => {
		for (const name of [
			'Jo',
			'Zoë O’Neill-Díaz',
			'李明',
			'Мария',
			'प्रिया',
			'علی\u200Cرضا',
			'Sam 👩\u200D⚕\uFE0F',
			'Moderately tired',
			'Anonymous Otter',
			'Fern',
		]) {
			assert.equal(displayNameSchema.parse(` ${name}\n`), name);
		}
	});

	it("rejects the app's own labels in any case, spacing or script", () => {
		assertIssueCode(
			[
				'Anonymous member',
				'ANONYMOUS   MEMBER',
				'anonymous_member',
				'Anonymous',
				'Deleted\u00A0member',
				'DeIeted member',
				'moderator',
				'M o d e r a t o r',
				'Mode\u200Brator',
				'Mara (Moderator)',
				'Módérator',
				'M0derator',
				'\u041C\u043Ed\u0435rator',
				'Ｍｏｄｅｒａｔｏｒ',
				'Fernshade Support',
			],
			'reserved_name',
		);
	});

	it('rejects line breaks, control characters and direction overrides', () => {
		assertIssueCode(
			['a\nb', 'a\rb', 'a\tb', 'a\u0085b', 'a\u2028b', 'a\u2029b', 'a\0b', '\u202ErotaredoM'],
			'invalid_character',
		);
	});

	it('counts only visible characters toward the minimum length', () => {
		assertIssueCode(
			['A', 'A\u200B', '\u200B\u200B', '\u3164\u3164', '\u2800 \u2800', '\u0301\u0301'],
			'too_short',
		);
	});
});
