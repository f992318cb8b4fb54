/** @type {import('./index.js').LegalDocument} */
export const ACCOUNT_DELETION_INFORMATION = {
	title: 'Delete your account',
	summary:
		'Deleting is immediate and cannot be undone. If you would like to keep your log, export it from the app first.',
	sections: [
		{
			heading: 'What is deleted',
			paragraphs: [],
			items: [
				'Your whole tracking log, your display name and your settings.',
				'Your follows, saved posts, blocks and Inbox.',
				'The copy on each signed-in device, the next time it connects.',
			],
		},
		{
			heading: 'What remains',
			paragraphs: [],
			items: [
				'Your posts, no longer linked to you. Named posts read “Deleted member”, and anonymous posts stay anonymous. You can choose to erase their text too.',
				'Copies in our backups, which expire within 30 days.',
				'Any summary or export that you saved or shared yourself.',
			],
		},
	],
};
