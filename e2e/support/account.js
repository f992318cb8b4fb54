import { callApi } from './api.js';
import { getButton } from './locators.js';

/** Goes from Welcome to the code step, typing `email` as given. */
export async function requestCode(page, email) {
	await getButton(page, 'Sign in with email').click();
	await page.getByLabel('Email address').fill(email);
	await getButton(page, 'Send code').click();
}

/** Returns the field for the sign-in code. */
export const getCodeField = (page) => page.getByLabel('Code', { exact: true });

/** Submits the latest code sent to `email`, with the spaces that a paste may bring. */
export async function submitLatestCode(page, email) {
	await getCodeField(page).waitFor();
	const path = `/dev/sign-in-code?email=${encodeURIComponent(email)}`;
	const { code } = await callApi(null, 'GET', path);
	await getCodeField(page).fill(` ${code.slice(0, 4)} ${code.slice(4)} `);
	await getButton(page, 'Sign in').click();
}

/** Signs in from Welcome through the screens. */
export async function signIn(page, email) {
	await requestCode(page, email);
	await submitLatestCode(page, email);
}

/** Tells whether any of the device's SQLite files contains `text`. */
export function isTextStored(page, text) {
	return page.evaluate(async (searchText) => {
		async function searchEntry(handle) {
			if (handle.kind === 'file')
				return (await (await handle.getFile()).text()).includes(searchText);
			for await (const child of handle.values()) if (await searchEntry(child)) return true;
			return false;
		}
		return searchEntry(await navigator.storage.getDirectory());
	}, text);
}

/** Makes the server's answer to each push from `page` reject every record with `code`. */
export function rejectPushes(page, code) {
	return page.route('**/sync/push', (route) => {
		const { records } = route.request().postDataJSON();
		const results = records.map(({ id }) => ({ id, status: 'rejected', error: { code } }));
		return route.fulfill({ json: { results } });
	});
}
