import { buildAttack } from '@fernshade/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '@/testing/createTestServices';
import { pressButton, renderApp } from '@/testing/renderApp';
import { buildQuarterRecords, QUARTER_CLOCK } from '../../../../e2e/support/quarterLog';

async function renderWithPrinter(options) {
	jest.setSystemTime(Date.parse(QUARTER_CLOCK.now));
	const printer = { printDocument: jest.fn(), savePdf: jest.fn() };
	await renderApp({ ...options, services: createTestServices({ printer }) });
	return printer;
}

describe('the doctor summary', () => {
	it('opens from Patterns, shows a failure to save, and saves on the next tap', async () => {
		const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
		const printer = await renderWithPrinter({
			path: '/patterns',
			profile: { cycleTracking: true },
			records: buildQuarterRecords(),
		});
		fireEvent(screen.getByLabelText(/^Pressure, /), 'layout', {
			nativeEvent: { layout: { width: 320 } },
		});
		expect(screen.getByLabelText('Sumatriptan, 75% · 3 of 4')).toBeOnTheScreen();
		await pressButton('Doctor summary');

		printer.savePdf.mockRejectedValueOnce(new Error('disk full'));
		await pressButton('Save PDF');
		expect(screen.getByText(/^The PDF could not be made/)).toBeOnTheScreen();
		expect(warn).toHaveBeenCalledWith('savePdf failed: disk full');
		warn.mockRestore();

		await pressButton('Save PDF');
		expect(printer.savePdf).toHaveBeenNthCalledWith(2, {
			html: expect.stringContaining('75% (3 of 4)'),
			paperSize: 'a4',
			fileName: 'migraine-summary-2025-10-to-2025-12.pdf',
		});
	});

	it('asks about each attack open for 72 hours, then prints once', async () => {
		const startTimes = ['2025-12-30T09:00:00Z', '2026-01-04T12:00:00Z', '2026-01-04T13:00:00Z'];
		const printer = await renderWithPrinter({
			path: '/summary',
			records: startTimes.map((startAt) => buildAttack(startAt, { endAt: null })),
		});
		await pressButton('Print');
		for (const start of ['30 Dec 2025, 09:00', '4 Jan, 12:00']) {
			expect(screen.getByText(new RegExp(`started on ${start} is still open`))).toBeOnTheScreen();
			expect(printer.printDocument).not.toHaveBeenCalled();
			await pressButton('Leave it open');
		}
		expect(printer.printDocument).toHaveBeenCalledTimes(1);
	});
});
