import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTrackingLog } from '../../records/index.js';
import { buildAttack, buildDose, buildRecord } from '../../testing/recordBuilders.js';
import { getPrintOptions, renderSummaryHtml } from '../index.js';

const now = '2026-03-20T12:00:00Z';

describe('renderSummaryHtml', () => {
	it('escapes every text that a member can enter', () => {
		const text = '<xss>&';
		const drugFields = { name: text, strength: text, drugClass: text };
		const trackingLog = createTrackingLog([
			buildAttack('2026-03-01T09:00:00Z', {
				symptoms: [text],
				triggers: [text],
				warningSigns: [text],
				helpedNote: text,
			}),
			buildDose('2026-03-01T09:00:00Z', drugFields),
			buildRecord('medication', { ...drugFields, isAcute: false }),
		]);
		const source = renderSummaryHtml(trackingLog, { now, displayName: text });
		assert.doesNotMatch(source, /<xss/);
		assert.equal(source.match(/&lt;xss&gt;&amp;/g).length, 11);
	});

	it('references no external resource and prints no placeholder for a missing value', () => {
		const source = renderSummaryHtml(createTrackingLog(), { now, displayName: null });
		assert.doesNotMatch(source, /<script|src=|href=|url\(|@import|undefined|null|NaN/);
	});

	it('rejects an unknown paperSize', () => {
		assert.throws(
			() => renderSummaryHtml(createTrackingLog(), { now, paperSize: 'a5' }),
			/paperSize must be/,
		);
	});
});

describe('getPrintOptions', () => {
	it('returns the paper size in whole points and disables text zoom', () => {
		assert.deepEqual(getPrintOptions(), { width: 595, height: 842, textZoom: 100 });
		assert.deepEqual(getPrintOptions('Letter'), { width: 612, height: 792, textZoom: 100 });
	});
});
