import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '../files';

// expo-file-system runs on the in-memory file system of the jest-expo presets.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'log.csv', mimeType: 'text/csv', text: '\uFEFFcafé' };

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

function createCacheFile(directoryName, text) {
	const file = new File(Paths.cache, directoryName, 'generated-name');
	file.create({ intermediates: true, overwrite: true });
	file.write(text);
	return file;
}

function mockPickedFile(text) {
	const file = createCacheFile('DocumentPicker', text);
	// Android reports no size for the files of some providers.
	const asset = { name: 'diary.csv', uri: file.uri, size: null };
	getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
	return file;
}

async function readSharedBytes(options) {
	let bytes;
	shareAsync.mockImplementationOnce(async (uri) => (bytes = await new File(uri).bytes()));
	await files.shareFile(options);
	return Buffer.from(bytes);
}

describe('shareFile', () => {
	it('shares text as UTF-8, with its byte-order mark, name and type', async () => {
		expect((await readSharedBytes(CSV_FILE)).toString('hex')).toBe('efbbbf636166c3a9');
		expect(getSharedFile().name).toBe('log.csv');
		expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'text/csv' });
	});

	it('moves a source file to the given name', async () => {
		const source = createCacheFile('Print', '%PDF');
		const options = { fileName: 'summary.pdf', mimeType: 'application/pdf', sourceUri: source.uri };
		expect((await readSharedBytes(options)).toString()).toBe('%PDF');
		expect([getSharedFile().name, source.exists]).toEqual(['summary.pdf', false]);
	});

	it('deletes the file at once on iOS, and at the next share on Android', async () => {
		await files.shareFile(CSV_FILE);
		const firstFile = getSharedFile();
		expect(firstFile.exists).toBe(Platform.OS === 'android');
		await files.shareFile({ ...CSV_FILE, fileName: 'second.csv' });
		expect(firstFile.exists).toBe(false);
	});

	it('deletes the file when sharing fails', async () => {
		shareAsync.mockRejectedValueOnce(new Error('No activity'));
		await expect(files.shareFile(CSV_FILE)).rejects.toThrow('No activity');
		expect(getSharedFile().exists).toBe(false);
	});
});

describe('pickTextFile', () => {
	it('reads a file of exactly maxBytes and deletes its cached copy', async () => {
		const cachedCopy = mockPickedFile('café');
		expect(await files.pickTextFile({ maxBytes: 5 })).toEqual({
			fileName: 'diary.csv',
			text: 'café',
		});
		expect(cachedCopy.exists).toBe(false);
	});

	it('replaces bytes that are not UTF-8', async () => {
		mockPickedFile(Uint8Array.from(Buffer.from('café,1', 'latin1')));
		expect((await files.pickTextFile({ maxBytes: 6 })).text).toBe('caf\uFFFD,1');
	});

	it('refuses a larger file without reading it', async () => {
		const cachedCopy = mockPickedFile('café');
		const readBytes = jest.spyOn(File.prototype, 'bytes');
		await expect(files.pickTextFile({ maxBytes: 4 })).rejects.toMatchObject({
			code: 'file_too_large',
		});
		expect(readBytes).not.toHaveBeenCalled();
		expect(cachedCopy.exists).toBe(false);
	});

	it('returns null when the member cancels', async () => {
		getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
		expect(await files.pickTextFile({ maxBytes: 5 })).toBeNull();
	});
});

describe('deleteTemporaryFiles', () => {
	it('deletes shared, picked and printed files, and no others', async () => {
		const cacheFiles = ['Share', 'DocumentPicker', 'Print', 'Fonts'].map((name) =>
			createCacheFile(name, 'x'),
		);
		await files.deleteTemporaryFiles();
		expect(cacheFiles.map((file) => file.exists)).toEqual([false, false, false, true]);
	});
});
