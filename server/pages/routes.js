import path from 'node:path';
import { FERN_PATH, FERN_VIEW_BOX } from '@fernshade/core/brand';
import { COMMUNITY_GUIDELINES, PRIVACY_POLICY, SUPPORT_INFORMATION } from '@fernshade/core/legal';
import express, { Router } from 'express';
import { renderPage } from './renderPage.js';

const ASSET_DIRECTORY = path.join(import.meta.dirname, 'assets');
const FERN_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${FERN_VIEW_BOX}"><path fill="#a3cdac" d="${FERN_PATH}"/></svg>`;

const DOCUMENTS_BY_PATH = {
	'/': {
		title: 'A quiet place to track migraine and talk with people who get it',
		summary: PRIVACY_POLICY.summary,
	},
	'/privacy': PRIVACY_POLICY,
	'/guidelines': COMMUNITY_GUIDELINES,
};

/**
 * Creates the public pages that only show text, and their assets.
 *
 * @param {{ config: { supportEmail: string } }} services
 * @returns {Router}
 */
export function createPageRouter({ config }) {
	const router = Router();

	for (const [pagePath, view] of Object.entries(DOCUMENTS_BY_PATH)) {
		router.get(pagePath, (_request, response) => renderPage(response, 'document', view));
	}
	router.get('/support', (_request, response) => {
		renderPage(response, 'support', { ...SUPPORT_INFORMATION, supportEmail: config.supportEmail });
	});
	router.get('/assets/fern.svg', (_request, response) => response.type('svg').send(FERN_SVG));
	router.use('/assets', express.static(ASSET_DIRECTORY));

	return router;
}
