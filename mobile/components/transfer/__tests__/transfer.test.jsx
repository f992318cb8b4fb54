import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createTestServices } from '@/testing/createTestServices';
import { advanceTime, openRoute, pressButton, pressControl, renderApp } from '@/testing/renderApp';

const DIARY_FILE = {
	fileName: 'diary.csv',
	text: '#,Started,Lasted,Pain Level\n1,4/05/22 6:55,02h 00m,6\n2,Total',
};

const TimePicker = ({ label, onChange }) => (
	<TextInput aria-label={label} onChangeText={onChange} />
);

async function openScreen(path, routes) {
	const files = {
		shareFile: jest.fn(),
		pickTextFile: jest.fn(async () => DIARY_FILE),
		deleteTemporaryFiles: async () => {},
	};
	const { services, user } = await renderApp({
		path,
		routes,
		services: createTestServices({ files, TimePicker }),
	});
	return { files, sqlite: services.sqlite.databases.get(`${user.id}.db`) };
}

describe('ImportScreen', () => {
	it('keeps the preview after a failed write, and then imports what Export shares', async () => {
		const { files, sqlite } = await openScreen('/import');
		await pressButton('Choose a file');
		await pressButton(/4 May 2022/);
		expect(screen.getByText('“2, Total” is not an attack with a start time.')).toBeVisible();

		jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
		sqlite.pragma('query_only = on');
		await pressButton('Import 2 entries');
		expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
		sqlite.pragma('query_only = off');
		await pressButton('Import 2 entries');
		expect(screen.getByLabelText('Added: 2')).toBeVisible();
		expect(screen.queryByText(/^That could not be saved/)).toBeNull();

		await openRoute('/export');
		await pressButton('Export CSV');
		expect(files.shareFile).toHaveBeenCalledWith({
			fileName: expect.stringMatching(/^fernshade-log-[\d-]{10}\.csv$/),
			mimeType: 'text/csv',
			text: expect.stringContaining('Attack,2022-05-04 06:55,2022-05-04 08:55,120,Ended,6'),
		});
	});

	it('asks when each unended attack ended, and invents no time', async () => {
		const { files } = await openScreen('/import');
		files.pickTextFile.mockResolvedValueOnce({
			fileName: 'diary.csv',
			text: '#,Started,Lasted\n1,2022-06-20 9:00,Ongoing\n2,2022-05-04 6:55,Ongoing',
		});
		await pressButton('Choose a file');
		expect(screen.getByText(/^It started on 4\sMay\s2022/)).toBeVisible();
		await pressButton('It ended then');
		expect(screen.getByText('Attack 1 of 2')).toBeVisible();
		expect(screen.getByText(/^Please choose a time/)).toBeVisible();
		fireEvent.changeText(screen.getByLabelText('Ended, time'), '11:00');
		expect(screen.getByText(/^Lasted 4\sh 5\smin/)).toBeVisible();
		await pressButton('It ended then');

		expect(screen.queryByText('Still going')).toBeNull();
		await pressButton('Leave it out');
		await pressButton('Import 1 entry');
		expect(screen.getByLabelText('Added: 1')).toBeVisible();
		expect(screen.getByText(/^The attack of 20\sJun\s2022 has no end/)).toBeVisible();
	});

	it('ignores a cancelled picker, and names why a file was not read', async () => {
		const { files } = await openScreen('/import');
		files.pickTextFile.mockResolvedValueOnce(null);
		await pressButton('Choose a file');

		jest.spyOn(console, 'warn').mockImplementation(() => {});
		files.pickTextFile.mockRejectedValueOnce({ code: 'file_too_large' });
		await pressButton('Choose a file');
		expect(screen.getByText(/files of up to 50\sMB/)).toBeVisible();

		files.pickTextFile.mockRejectedValueOnce({ code: 'ERR_FAILED_TO_READ_DOCUMENT' });
		await pressButton('Choose another file');
		expect(screen.getByText('This file could not be opened')).toBeVisible();
	});
});

describe('ExportScreen', () => {
	it('shares nothing after Cancel, and shows a failure to share', async () => {
		let sendResponse;
		const response = new Promise((resolve) => (sendResponse = resolve));
		const { files } = await openScreen('/export', { 'GET /me/export': () => response });
		await pressControl('radio', /JSON/);
		await pressButton('Export JSON');
		expect(screen.getByRole('progressbar', { name: 'Adding your profile' })).toBeVisible();
		await pressButton('Cancel');
		sendResponse({ body: { profile: {} } });
		await advanceTime();
		expect(files.shareFile).not.toHaveBeenCalled();

		jest.spyOn(console, 'warn').mockImplementation(() => {});
		files.shareFile.mockRejectedValueOnce(new Error('No space left on device'));
		await pressButton('Export JSON');
		expect(screen.getByText(/^The file could not be made/)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Export JSON' })).toBeEnabled();
	});
});
