import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MEDICAL_DISCLAIMER } from '@fernshade/core/legal';
import Mustache from 'mustache';

const TEMPLATE_DIRECTORY = path.join(import.meta.dirname, 'templates');
const TEMPLATES = Object.fromEntries(
	readdirSync(TEMPLATE_DIRECTORY).map((fileName) => [
		path.basename(fileName, '.mustache'),
		readFileSync(path.join(TEMPLATE_DIRECTORY, fileName), 'utf8'),
	]),
);

const NAVIGATION_LINKS = [
	{ path: '/privacy', label: 'Privacy' },
	{ path: '/guidelines', label: 'Guidelines' },
	{ path: '/support', label: 'Support' },
	{ path: '/delete-account', label: 'Delete account' },
];

/**
 * Sends a template inside the layout. Every value of `view` is HTML-escaped.
 *
 * @param {import('express').Response} response
 * @param {string} templateName - A file in `templates/`, without its extension.
 * @param {{ title: string, summary: string }} view - With the template's own values.
 */
export function renderPage(response, templateName, view) {
	const links = NAVIGATION_LINKS.map((link) => ({
		...link,
		isCurrent: response.req.path.startsWith(link.path),
	}));
	const partials = { ...TEMPLATES, content: TEMPLATES[templateName] };
	response.send(
		Mustache.render(TEMPLATES.layout, { ...view, links, disclaimer: MEDICAL_DISCLAIMER }, partials),
	);
}
