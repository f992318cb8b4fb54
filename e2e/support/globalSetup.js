import { startPreview } from './startPreview.js';

/** Starts the preview, publishes its addresses to the support modules, and returns its teardown. */
export default async function setUpPreview() {
	const { appUrl, apiUrl, databaseUrl, close } = await startPreview();
	Object.assign(process.env, {
		PREVIEW_APP_URL: appUrl,
		PREVIEW_API_URL: apiUrl,
		PREVIEW_DATABASE_URL: databaseUrl,
	});
	return close;
}
