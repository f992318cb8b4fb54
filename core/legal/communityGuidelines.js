import { CRISIS_SECTION } from './statements.js';

/** The short rules that a member accepts before a first post. */
export const GUIDELINE_RULES = [
	'Share your experience, not medical advice. Say what happened to you, and leave diagnoses and doses to clinicians.',
	'Be kind. Believe people about their pain. No harassment, hate, threats or sexual content, and nothing that encourages self-harm.',
	'Keep what you read here. Do not repost it, share personal details or guess who wrote an anonymous post.',
	'No selling. That includes promotion, promised cures, and offering or asking for medication.',
];

/** @type {import('./index.js').LegalDocument} */
export const COMMUNITY_GUIDELINES = {
	title: 'Community guidelines',
	summary:
		'Many people here are reading on a hard day. These guidelines keep it a quiet, safe place to talk.',
	sections: [
		{ heading: 'What we ask of each other', paragraphs: [], items: GUIDELINE_RULES },
		CRISIS_SECTION,
		{
			heading: 'Posting anonymously',
			paragraphs: [
				'Members and moderators see an anonymous post as written by “Anonymous member”. It stays linked to your account on our server, so that you hear about replies and these guidelines still apply. Your tracking log is never attached to a post.',
			],
			items: [],
		},
		{
			heading: 'Reporting and blocking',
			paragraphs: [
				'Report a post that is harmful, medically misleading or spam. Neither its author nor the moderators see who reported it. You can also block a member, which hides the posts made under their name.',
			],
			items: [],
		},
		{
			heading: 'What moderators do',
			paragraphs: [
				'Every space is moderated by people who live with migraine. They can remove a post, and pause its author’s posting for 7 or 30 days. Tracking and reading carry on during a pause. If you think a decision was wrong, write to support.',
			],
			items: [],
		},
	],
};
