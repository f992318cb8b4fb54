import { CRISIS_RESOURCES, CRISIS_SECTION } from './statements.js';

/**
 * Shown with the operator's support address, which the app gets as the user's `supportEmail`.
 *
 * @type {import('./index.js').LegalDocument}
 */
export const SUPPORT_INFORMATION = {
	title: 'Support',
	summary:
		'Write to us about a problem, your data or a moderation decision. There is no need to include health details, and we will never ask for your sign-in code.',
	sections: [
		{
			heading: 'My code has not arrived',
			paragraphs: [
				'Check your spam folder and the spelling of your address, then ask for a new code. Only the newest one works, and it lasts 10 minutes.',
			],
			items: [],
		},
		{
			heading: 'I have a new phone',
			paragraphs: [
				'Open Fernshade on the old phone while it is online, so that it can finish syncing. Then sign in on the new one with the same address, and your log will follow.',
			],
			items: [],
		},
		{
			heading: 'I am changing my email address',
			paragraphs: [
				'An account belongs to one address. Export your log as JSON, sign in with the new address, and import the file there.',
			],
			items: [],
		},
		{
			heading: CRISIS_SECTION.heading,
			paragraphs: [
				'Support cannot answer medical questions and is not an emergency service. In an emergency, call your local emergency number. If you are struggling to cope, these lines are there to listen.',
			],
			items: CRISIS_RESOURCES,
		},
	],
};
