import { buildDailyDoses, buildDose, buildRecord } from '@fernshade/core/testing';
import { createSeededStore } from '@/testing/createSeededStore';
import {
	dismissMedicationNotice,
	loadMedicationNotice,
	loadMedicationUse,
} from '../medicationNoticeRepository';

const NOW = '2026-04-30T12:00:00Z';

describe('loadMedicationNotice', () => {
	const tenDayMonths = [
		buildDose('2026-01-01T00:30:00+14:00'),
		...buildDailyDoses('2026-01', 10).slice(1),
		...buildDailyDoses('2026-02', 10),
		...buildDailyDoses('2026-03', 10),
	];

	it('reaches the first local day of its range, and ends when the month changes', async () => {
		const { load } = await createSeededStore(tenDayMonths, NOW);
		expect((await load(loadMedicationNotice)).isVisible).toBe(true);
		expect((await load(loadMedicationNotice, { now: '2026-05-01T00:00:00Z' })).isVisible).toBe(
			false,
		);
	});

	it('follows the latest dismissal, and its undo after a repeated tap', async () => {
		const expiredDismissal = buildRecord('noticeDismissal', {
			dismissedAt: '2026-03-11T09:00:00Z',
		});
		const { store, load } = await createSeededStore([...tenDayMonths, expiredDismissal], NOW);
		const { undo } = await store.write(dismissMedicationNotice);
		await store.write(dismissMedicationNotice);
		expect(await load(loadMedicationNotice)).toMatchObject({ isActive: true, isVisible: false });
		await undo();
		expect((await load(loadMedicationNotice)).isVisible).toBe(true);
	});
});

describe('loadMedicationUse', () => {
	async function loadJanuary(doses) {
		const { load } = await createSeededStore(doses, '2026-12-01T12:00:00Z');
		return (await load(loadMedicationUse, { selectedMonth: '2026-01' })).monthStatistics;
	}

	it('counts doses at 21:00, 23:30 and 00:30 as two days of one medication', async () => {
		const january = await loadJanuary([
			buildDose('2026-01-10T21:00:00+01:00'),
			buildDose('2026-01-10T23:30:00+01:00'),
			buildDose('2026-01-11T00:30:00+01:00', { name: 'sumatriptan ' }),
		]);
		expect(january).toMatchObject({
			acuteMedicationDayCount: 2,
			acuteDaysByMedication: [{ name: 'Sumatriptan', dayCount: 2 }],
		});
	});

	it('counts 31 January at 17:00 in Los Angeles in January, and no daily preventive', async () => {
		const january = await loadJanuary([
			buildDose('2026-01-31T17:00:00-08:00'),
			...buildDailyDoses('2026-01', 31, { name: 'Topiramate', isAcute: false }),
		]);
		expect(january.acuteMedicationDayCount).toBe(1);
	});
});
