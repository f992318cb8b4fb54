import { getDocumentAsync } from 'expo-document-picker';
import { checkFileSize } from '@/lib/checkFileSize';

const objectUrls = [];

async function deleteTemporaryFiles() {
	for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}

async function shareFile({ fileName, mimeType, text, sourceUri }) {
	await deleteTemporaryFiles();
	const href = sourceUri ?? URL.createObjectURL(new Blob([text], { type: mimeType }));
	objectUrls.push(href);
	Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

async function pickTextFile({ maxBytes }) {
	const { canceled, assets } = await getDocumentAsync({ base64: false });
	if (canceled || assets.length === 0) return null;
	const [{ file, uri }] = assets;
	URL.revokeObjectURL(uri);
	checkFileSize(file.size, maxBytes);
	return { fileName: file.name, text: await file.text() };
}

/** Sharing is a download here. */
export const files = { shareFile, pickTextFile, deleteTemporaryFiles };
