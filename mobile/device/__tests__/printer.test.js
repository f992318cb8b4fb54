import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { files } from '../files';
import { printer } from '../printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const html = '<p>Summary</p>';
const createCodedError = (code) => Object.assign(new Error(code), { code });

describe('printDocument', () => {
	it('prints on the given paper, without margins or the system font scale', async () => {
		await printer.printDocument({ html, paperSize: 'a4' });
		expect(printAsync).toHaveBeenLastCalledWith({ html, width: 595, height: 842, textZoom: 100 });
	});

	it('resolves when the dialog is cancelled', async () => {
		printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));
		await expect(printer.printDocument({ html, paperSize: 'a4' })).resolves.toBeUndefined();
	});

	it('rejects when the job fails', async () => {
		const error = createCodedError('ERR_PRINTING_JOB_FAILED');
		printAsync.mockRejectedValueOnce(error);
		await expect(printer.printDocument({ html, paperSize: 'a4' })).rejects.toBe(error);
	});
});

describe('savePdf', () => {
	it('shares the rendered file under its name, as a temporary file', async () => {
		const renderedFile = new File(Paths.cache, 'Print', 'generated.pdf');
		renderedFile.create({ intermediates: true });
		// Android estimates `numberOfPages`, so it can be 2 for a single page.
		printToFileAsync.mockResolvedValueOnce({ uri: renderedFile.uri, numberOfPages: 2 });
		await printer.savePdf({ html, paperSize: 'letter', fileName: 'summary.pdf' });

		expect(printToFileAsync).toHaveBeenCalledWith({ html, width: 612, height: 792, textZoom: 100 });
		const [uri, { mimeType }] = shareAsync.mock.lastCall;
		expect([new File(uri).name, mimeType]).toEqual(['summary.pdf', 'application/pdf']);
		expect(renderedFile.exists).toBe(false);
		await files.deleteTemporaryFiles();
		expect(new File(uri).exists).toBe(false);
	});
});
