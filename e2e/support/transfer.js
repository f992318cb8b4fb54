import { readFile } from 'node:fs/promises';
import { getButton } from './locators.js';

/** Picks a file with the given content on any step of the Import screen that offers it. */
export async function pickImportFile(page, content, name = 'MigraineBuddy.csv') {
	const [fileChooser] = await Promise.all([
		page.waitForEvent('filechooser'),
		getButton(page, /^(Choose a|Choose another|Change) file$/).click(),
	]);
	await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Exports in `format`, `CSV` or `JSON`, from the Export screen and returns the downloaded file. */
export async function downloadExport(page, format) {
	await page.getByRole('radio', { name: format }).click();
	const [download] = await Promise.all([
		page.waitForEvent('download'),
		getButton(page, `Export ${format}`).click(),
	]);
	return {
		fileName: download.suggestedFilename(),
		text: await readFile(await download.path(), 'utf8'),
	};
}
