import { readdirSync } from 'node:fs';

const UUID_PATTERN = /[\da-f-]{36}/;

/** For each route of the app, the entry of `screens/` that checks it. */
export const ENTRY_NAMES_BY_ROUTE = {
	'/': 'attacks-home',
	'/account': 'account-status',
	'/attack-editor': 'attacks-editor',
	'/attacks/[id]': 'attacks-detail',
	'/blocks': 'community-blocks',
	'/check-in': 'notifications-check-in',
	'/check-ins': 'notifications-check-ins',
	'/community': 'community-spaces',
	'/compose': 'community-compose',
	'/cycle': 'cycle-calendar',
	'/delete-account': 'account-deletion',
	'/dose-editor': 'medications-dose-editor',
	'/early-sign': 'early-signs-editor',
	'/export': 'transfer-export',
	'/follow-up': 'attacks-follow-up',
	'/history': 'attacks-history',
	'/import': 'transfer-import',
	'/inbox': 'notifications-inbox',
	'/legal/guidelines': 'settings-guidelines',
	'/legal/privacy': 'settings-privacy',
	'/legal/support': 'settings-support',
	'/medication-editor': 'medications-editor',
	'/medication-use': 'medications-use',
	'/medications': 'medications-list',
	'/moderation': 'moderation-queue',
	'/more': 'settings-more',
	'/more/about': 'settings-about',
	'/more/settings': 'settings-main',
	'/onboarding': 'settings-onboarding-name',
	'/onboarding/check-ins': 'settings-onboarding-check-ins',
	'/onboarding/cycle': 'settings-onboarding-cycle',
	'/onboarding/location': 'settings-onboarding-location',
	'/pain-point': 'attacks-pain-point',
	'/past-attack': 'attacks-past',
	'/patterns': 'patterns-year',
	'/period-editor': 'cycle-editor',
	'/privacy': 'account-privacy',
	'/quick-log': 'attacks-quick-log',
	'/saved': 'community-saved',
	'/sign-in': 'account-sign-in-code',
	'/spaces/[id]': 'community-feed',
	'/summary': 'summary-preview',
	'/threads/[id]': 'community-thread',
	'/welcome': 'account-welcome',
};

/** Lists the routes that the files of `mobile/app` define, such as `/attacks/[id]`. */
export function listRoutes() {
	return readdirSync(new URL('../../mobile/app', import.meta.url), { recursive: true })
		.filter((filePath) => /(^|\/)[^_+/][^/]*\.jsx$/.test(filePath))
		.map((filePath) => `/${filePath}`.replace(/\/\(\w+\)|(\/index)?\.jsx$/g, '') || '/');
}

/** Returns the route that `page` shows. */
export const getCurrentRoute = (page) => new URL(page.url()).pathname.replace(UUID_PATTERN, '[id]');
