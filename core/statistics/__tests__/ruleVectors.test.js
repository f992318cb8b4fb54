import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import * as statistics from '../index.js';

const vectors = JSON.parse(readFileSync(new URL('fixtures/rule-vectors.json', import.meta.url)));

/** Removes from `actual`, recursively, the object keys that `expected` lacks. */
function pickExpectedKeys(actual, expected) {
	if (!(actual instanceof Object && expected instanceof Object)) return actual;
	if (Array.isArray(actual)) {
		return actual.map((item, index) => pickExpectedKeys(item, expected[index]));
	}
	return Object.fromEntries(
		Object.keys(expected).map((key) => [key, pickExpectedKeys(actual[key], expected[key])]),
	);
}

describe('rule vectors', () => {
	for (const { name, trackingLog, calls } of vectors) {
		it(name, () => {
			for (const { function: functionName, options, expected } of calls) {
				const actual = statistics[functionName](trackingLog, options);
				assert.deepEqual(pickExpectedKeys(actual, expected), expected);
			}
		});
	}
});
