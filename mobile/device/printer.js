import { getPrintOptions } from '@fernshade/core/summary';
import { printAsync, printToFileAsync } from 'expo-print';
import { files } from './files';

/** iOS rejects with this code when its print dialog is dismissed. Android resolves. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/**
 * Opens the system's print dialog for a document. Cancelling is not an error.
 *
 * @param {{ html: string, paperSize: 'a4' | 'letter' }} printedDocument
 * @returns {Promise<void>}
 */
async function printDocument({ html, paperSize }) {
	try {
		await printAsync({ html, ...getPrintOptions(paperSize) });
	} catch (error) {
		if (error.code !== CANCELLED_ERROR_CODE) throw error;
	}
}

/**
 * Renders a document to a temporary PDF and opens the share sheet for it. Cancelling is not an error.
 *
 * @param {{ html: string, paperSize: 'a4' | 'letter', fileName: string }} printedDocument
 * @returns {Promise<void>}
 */
async function savePdf({ html, paperSize, fileName }) {
	const { uri } = await printToFileAsync({ html, ...getPrintOptions(paperSize) });
	await files.shareFile({ fileName, mimeType: 'application/pdf', sourceUri: uri });
}

export const printer = { printDocument, savePdf };
