import { importMetarFile } from './importMetarFile.js';
import { MetarFileError } from './MetarFileError.js';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/**
 * Downloads and loads the METAR file at `config.pressureFeedUrl`. Without that setting it makes no
 * request.
 *
 * @param {{ config: object, database: object, clock: object, logger: object }} services
 * @param {{ signal: AbortSignal }} options - Aborting ends the download without an error.
 * @returns {Promise<void>}
 */
export async function loadPressureFeed(services, { signal }) {
	const { config, logger } = services;
	if (!config.pressureFeedUrl) return;

	const timeoutController = new AbortController();
	const timer = setTimeout(() => {
		const message = `PRESSURE_FEED_URL took longer than ${DOWNLOAD_TIMEOUT_MS} ms`;
		timeoutController.abort(new MetarFileError('feed_timeout', message));
	}, DOWNLOAD_TIMEOUT_MS);
	try {
		const { status, body } = await fetch(config.pressureFeedUrl, {
			signal: AbortSignal.any([signal, timeoutController.signal]),
		});
		if (status !== 200) {
			await body?.cancel();
			throw new MetarFileError('feed_status', `PRESSURE_FEED_URL returned status ${status}`, {
				responseCode: status,
			});
		}
		const report = await importMetarFile(services, body);
		logger.info(report, 'Pressure feed loaded');
	} catch (error) {
		if (!signal.aborted) throw error;
	} finally {
		clearTimeout(timer);
	}
}
