import { randomUUID } from 'node:crypto';
import { serializeLogJson } from '@fernshade/core/export';
import { parseImportText } from '@fernshade/core/import';
import { createTrackingLog, flattenTrackingLog } from '@fernshade/core/records';
import { computeStatistics } from '@fernshade/core/statistics';
import {
	buildAttack,
	buildDose,
	buildPainPoint,
	createMigraineBuddyCsv,
} from '@fernshade/core/testing';
import { addDays } from '@fernshade/core/time';
import fc from 'fast-check';
import { createTestStore } from '@/testing/createTestStore';
import { NOW, trackingLogArbitrary } from '../../../core/import/__tests__/trackingLogArbitrary';
import { loadHomeOverview } from '../homeRepository';
import { previewImport, writeImport } from '../importRepository';
import { syncQueue } from '../tables';
import { loadWholeTrackingLog } from '../trackingLogRepository';

const parseText = (text) => parseImportText(text, { now: NOW, getUtcOffsetMinutes: () => 0 });
const parseRows = (rows) => parseText(createMigraineBuddyCsv(rows));
const parseExport = (trackingLog) => parseText(serializeLogJson(trackingLog, { now: NOW }));

const FILE = parseRows([
	{ 'Pain Level': '6', 'Helpful Medication': '1x Sumatriptan 50mg Oral' },
	{ Started: '4/25/25 7:00' },
]);
const [ATTACK] = FILE.trackingLog.attacks;
const ONGOING_ROW = { Started: '6/15/26 7:00', Lasted: 'Ongoing' };
const NO_EFFECTS = { added: 0, restored: 0, updated: 0, unchanged: 0 };

async function createAccount() {
	const { store } = await createTestStore({ now: NOW });
	return {
		store,
		previewFile: (file) => store.read((reader) => previewImport(reader, file, { now: NOW })),
		importFile: (file, options) => store.write((writer) => writeImport(writer, file, options)),
		loadLog: () => store.read(loadWholeTrackingLog),
		listQueue: () => store.read((reader) => reader.select().from(syncQueue)),
	};
}

describe('previewImport', () => {
	it('reports the counts and the date span, and writes nothing', async () => {
		const { previewFile, loadLog } = await createAccount();
		expect(await previewFile(FILE)).toEqual({
			effectCounts: { ...NO_EFFECTS, added: 4 },
			changeCount: 4,
			typeCounts: { attack: 2, painPoint: 1, medicationDose: 1 },
			dateSpan: { startDate: '2025-03-21', endDate: '2025-04-25' },
			skippedRows: [],
			endPrompts: [],
		});
		expect(await loadLog()).toEqual(createTrackingLog());
	});

	it('prompts for the end of each stale attack, and lets only the latest continue', async () => {
		const { previewFile } = await createAccount();
		const [latest, earliest] = ['2026-06-12T10:00:00Z', '2026-05-01T09:00:00Z'].map((startAt) =>
			buildAttack(startAt, { endAt: null }),
		);
		const painPoint = buildPainPoint(latest, 6);
		const dose = buildDose('2026-06-13T08:00:00Z', { attackId: latest.id });
		const file = parseExport(createTrackingLog([latest, earliest, painPoint, dose]));
		expect((await previewFile(file)).endPrompts).toEqual([
			{ attack: earliest, painPoints: [], lastEventAt: earliest.startAt, canContinue: false },
			{ attack: latest, painPoints: [painPoint], lastEventAt: dose.takenAt, canContinue: true },
		]);
		expect((await previewFile(parseRows([ONGOING_ROW]))).endPrompts).toEqual([]);
	});
});

describe('loadWholeTrackingLog', () => {
	it('returns each record once when equal times span several pages', async () => {
		const { store, importFile } = await createAccount();
		const [point] = FILE.trackingLog.painPoints;
		const painPoints = Array.from({ length: 2500 }, () => ({ ...point, id: randomUUID() }));
		await importFile({ trackingLog: { painPoints }, skippedRows: [] });

		const onProgress = jest.fn();
		const trackingLog = await store.read((reader) => loadWholeTrackingLog(reader, { onProgress }));
		expect(new Set(trackingLog.painPoints.map(({ id }) => id)).size).toBe(2500);
		expect(onProgress.mock.calls).toEqual([[0.8], [1]]);
	});
});

describe('writeImport', () => {
	it('reproduces the records and statistics of any JSON export in an empty account', async () => {
		const range = { startMonth: '2026-02', endMonth: '2026-06', now: NOW };
		const indexById = (log) =>
			Object.fromEntries(flattenTrackingLog(log).map((record) => [record.id, record]));
		const property = fc.asyncProperty(trackingLogArbitrary, async (trackingLog) => {
			const { store, importFile, loadLog } = await createAccount();
			const endAnswers = { [trackingLog.attacks[0]?.id]: { action: 'continue' } };
			await importFile(parseExport(trackingLog), { endAnswers });
			const importedLog = await loadLog();
			expect(indexById(importedLog)).toEqual(indexById(trackingLog));
			expect(computeStatistics(importedLog, range)).toEqual(computeStatistics(trackingLog, range));
			const { endPrompt } = await store.read((reader) => loadHomeOverview(reader, { now: NOW }));
			expect(endPrompt).toBeNull();
		});
		await fc.assert(property, { seed: 4, numRuns: 25 });
	});

	it('queues each record for sync, and adds nothing the second time', async () => {
		const { store, importFile, loadLog, listQueue } = await createAccount();
		await importFile(FILE);
		expect(await listQueue()).toHaveLength(4);

		await store.write(({ transaction }) => transaction.delete(syncQueue));
		const { result } = await importFile(FILE);
		expect(result.effectCounts).toEqual({ ...NO_EFFECTS, unchanged: 4 });
		expect(await loadLog()).toEqual(FILE.trackingLog);
		expect(await listQueue()).toEqual([]);
	});

	it('keeps a newer live record and replaces an older one', async () => {
		const { store, importFile, loadLog } = await createAccount();
		await importFile(FILE);
		const editedAttack = {
			...ATTACK,
			note: 'From the file',
			updatedAt: '2026-01-01T00:00:00.000Z',
		};
		const editedFile = parseExport({ attacks: [editedAttack] });
		expect((await importFile(editedFile)).result.effectCounts.updated).toBe(1);
		expect((await loadLog()).attacks[0]).toEqual(editedAttack);

		await store.write((writer) => writer.update(ATTACK.id, { note: 'From the device' }));
		expect((await importFile(editedFile)).result.changeCount).toBe(0);
		expect((await loadLog()).attacks[0].note).toBe('From the device');
	});

	it('restores a deleted record as a version that supersedes its tombstone', async () => {
		const { store, importFile, loadLog } = await createAccount();
		await importFile(FILE);
		await store.write((writer) => writer.remove(ATTACK.id));
		const { result } = await importFile(FILE);
		expect(result.effectCounts).toEqual({ ...NO_EFFECTS, restored: 1, unchanged: 3 });
		expect((await loadLog()).attacks[0]).toEqual({
			...ATTACK,
			updatedAt: '2026-06-15T10:00:00.001Z',
		});
	});

	it('skips an ongoing attack while another is in progress', async () => {
		const { store, importFile, loadLog } = await createAccount();
		await store.write((writer) => writer.create('attack', { startAt: NOW, status: 'in_progress' }));
		const file = parseExport(parseRows([{ ...ONGOING_ROW, 'Pain Level': '3' }]).trackingLog);
		const endAnswers = { [file.trackingLog.attacks[0].id]: { action: 'continue' } };
		const { result } = await importFile(file, { endAnswers });
		expect(result.endPrompts).toMatchObject([{ canContinue: false }]);
		expect(result.skippedRows).toMatchObject([{ reason: 'unended_attack' }]);
		expect(await loadLog()).toMatchObject({ attacks: [{ startAt: NOW }], painPoints: [] });
	});

	it('keeps the dose of a skipped attack, and adds the attack once it has an end', async () => {
		const { previewFile, importFile, loadLog } = await createAccount();
		const file = parseRows([
			{ Lasted: 'Ongoing', 'Pain Level': '5', 'Helpful Medication': '1x Maxalt' },
		]);
		const { result } = await importFile(file);
		expect(result.skippedRows).toEqual([
			{ recordType: 'attack', reason: 'unended_attack', startAt: ATTACK.startAt },
		]);
		expect(flattenTrackingLog(await loadLog())).toMatchObject([{ name: 'Maxalt', attackId: null }]);

		const { id, endAt } = ATTACK;
		await importFile(file, { endAnswers: { [id]: { action: 'end', endAt } } });
		expect(await loadLog()).toMatchObject({
			attacks: [{ id, endAt, status: 'ended' }],
			painPoints: [{ attackId: id, level: 5 }],
			medicationDoses: [{ attackId: id }],
		});
		expect(await previewFile(file)).toMatchObject({
			changeCount: 0,
			skippedRows: [],
			endPrompts: [],
		});
	});

	it('ends an attack that was ongoing in an earlier file', async () => {
		const { importFile, loadLog } = await createAccount();
		await importFile(parseRows([ONGOING_ROW]));
		await importFile(parseRows([{ ...ONGOING_ROW, Lasted: '01h 00m' }]));
		expect((await loadLog()).attacks).toMatchObject([
			{ status: 'ended', updatedAt: '2026-06-15T10:00:00.000Z' },
		]);
	});

	it('does not repeat a medication or check-in that was entered again', async () => {
		async function createConfiguredAccount(name) {
			const account = await createAccount();
			await account.store.write(async (writer) => {
				await writer.create('medication', { name, isAcute: true });
				await writer.create('checkInSchedule', { timeLocal: '20:00', days: [1], enabled: true });
			});
			return account;
		}
		const oldAccount = await createConfiguredAccount('Maxalt');
		const newAccount = await createConfiguredAccount('maxalt');
		const { result } = await newAccount.importFile(parseExport(await oldAccount.loadLog()));
		expect(result.effectCounts).toEqual({ ...NO_EFFECTS, unchanged: 2 });
	});

	it('writes nothing when it fails after the first batch', async () => {
		const { importFile, loadLog, listQueue } = await createAccount();
		const rows = Array.from({ length: 501 }, (_, index) => ({
			Started: `${addDays('2020-01-01', index)} 8:00`,
		}));
		const onProgress = jest.fn(() => {
			throw new Error('database or disk is full');
		});
		await expect(importFile(parseRows(rows), { onProgress })).rejects.toThrow('disk is full');
		expect(onProgress.mock.calls).toEqual([[0.5]]);
		expect(await loadLog()).toEqual(createTrackingLog());
		expect(await listQueue()).toEqual([]);
	});

	it('is undone by returning each written record to its earlier state', async () => {
		const { store, importFile, loadLog } = await createAccount();
		const olderAttack = { ...ATTACK, note: 'Earlier', updatedAt: '2025-01-01T00:00:00.000Z' };
		const { painPoints } = FILE.trackingLog;
		await importFile(parseExport({ attacks: [olderAttack], painPoints }));
		await store.write((writer) => writer.remove(painPoints[0].id));

		const { result, undo } = await importFile(FILE);
		expect(result.effectCounts).toEqual({ added: 2, restored: 1, updated: 1, unchanged: 0 });
		await undo();
		expect(flattenTrackingLog(await loadLog())).toMatchObject([{ id: ATTACK.id, note: 'Earlier' }]);
	});
});
