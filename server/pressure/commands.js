import { createReadStream } from 'node:fs';
import path from 'node:path';
import { importMetarFile } from './importMetarFile.js';
import { MetarFileError } from './MetarFileError.js';

const MAX_QUOTED_LENGTH = 60;

function formatSkippedGroup({ reason, rowCount, lineNumber, value }) {
	const quotedValue = value ? `: ${JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH))}` : '';
	return `  ${rowCount} ${reason}${lineNumber ? ` (first on line ${lineNumber}${quotedValue})` : ''}`;
}

function formatReport({ loadedCount, skippedCount, skippedGroups }) {
	const totals = `${loadedCount} loaded, ${skippedCount} skipped`;
	return [totals, ...skippedGroups.map(formatSkippedGroup)].join('\n');
}

async function* readFileChunks(filePath) {
	try {
		yield* createReadStream(filePath);
	} catch (cause) {
		throw new MetarFileError('unreadable_file', `Cannot read the file: ${cause.message}`, {
			cause,
		});
	}
}

export const importPressureCommand = {
	name: 'import-pressure',
	usage: 'FILE…',
	description: 'Load METAR cache CSV files, plain or gzip-compressed',
	allowPositionals: true,
	async run(services, { positionals: fileNames }) {
		if (fileNames.length === 0) throw new Error('import-pressure needs at least one FILE');
		const reports = [];
		let hasFailure = false;
		for (const fileName of fileNames) {
			// npm runs scripts in the package root, and passes the caller's directory as INIT_CWD.
			const filePath = path.resolve(services.environment.INIT_CWD ?? '', fileName);
			try {
				const report = await importMetarFile(services, readFileChunks(filePath));
				reports.push(`${fileName}: ${formatReport(report)}`);
			} catch (error) {
				if (!(error instanceof MetarFileError)) throw error;
				hasFailure = true;
				reports.push(`${fileName}: not loaded. ${error.message}`);
			}
		}
		if (hasFailure) throw new Error(reports.join('\n'));
		return reports.join('\n');
	},
};
