import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { checkFileSize } from '@/lib/checkFileSize';

const SHARE_DIRECTORY_NAME = 'Share';
/** The last two are where expo-document-picker and expo-print write. */
const TEMPORARY_DIRECTORY_NAMES = [SHARE_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

function deleteCacheDirectory(name) {
	const directory = new Directory(Paths.cache, name);
	if (directory.exists) directory.delete();
}

/**
 * Opens the share sheet for a file named `fileName`. It resolves when the sheet closes, also when
 * the member cancels.
 *
 * @param {{ fileName: string, mimeType: string, text?: string, sourceUri?: string }} options - The
 *   content is `text`, or the temporary file at `sourceUri`, which is moved.
 * @returns {Promise<void>}
 */
async function shareFile({ fileName, mimeType, text, sourceUri }) {
	deleteCacheDirectory(SHARE_DIRECTORY_NAME);
	const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
	directory.create();
	const file = new File(directory, fileName);
	let isInUse = false;
	try {
		// Written as bytes, because a native string conversion may drop a byte-order mark.
		if (sourceUri) await new File(sourceUri).move(file);
		else file.write(new TextEncoder().encode(text));
		await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
		// Android can resolve before the receiving app has read the file, so the file stays until the
		// next share or `deleteTemporaryFiles`.
		isInUse = Platform.OS === 'android';
	} finally {
		if (!isInUse) deleteCacheDirectory(SHARE_DIRECTORY_NAME);
	}
}

/**
 * Lets the member pick a file and reads it as text. Any type is offered, since file providers
 * disagree about the MIME types of CSV and JSON.
 *
 * @param {{ maxBytes: number }} options - A larger file rejects, unread, with `file_too_large`.
 * @returns {Promise<{ fileName: string, text: string } | null>} Null when cancelled.
 */
async function pickTextFile({ maxBytes }) {
	const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
	if (canceled) return null;
	const [{ name, uri }] = assets;
	const cachedCopy = new File(uri);
	try {
		checkFileSize(cachedCopy.size, maxBytes);
		// On iOS `text()` rejects invalid UTF-8, whereas the importer explains it from U+FFFD.
		return { fileName: name, text: new TextDecoder().decode(await cachedCopy.bytes()) };
	} finally {
		cachedCopy.delete();
	}
}

/**
 * Deletes every shared, picked or printed file that is still in the app's cache.
 *
 * @returns {Promise<void>}
 */
async function deleteTemporaryFiles() {
	TEMPORARY_DIRECTORY_NAMES.forEach(deleteCacheDirectory);
}

export const files = { shareFile, pickTextFile, deleteTemporaryFiles };
