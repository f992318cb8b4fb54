/** @type {import('./index.js').LegalDocument} */
export const PRIVACY_POLICY = {
	title: 'Privacy',
	summary:
		'Your health data is never public, searchable or sold. Fernshade has no ads, no analytics and no third-party trackers.',
	sections: [
		{
			heading: 'What we keep, and why',
			paragraphs: [],
			items: [
				'Your tracking log: attacks, pain, medications, warning signs, notes, check-in times, air pressure and, if you turn it on, your cycle. It is saved on your phone first, then copied to our server so that it survives a lost phone and reaches your other devices.',
				'Your display name and settings, so that the app is the same on each device.',
				'Your community activity: posts, follows, saved posts, blocks, reports and Inbox items.',
				'When each of your devices signed in and was last used, so that you can sign it out.',
			],
		},
		{
			heading: 'Your email address',
			paragraphs: [
				'We use your address only to send a code when you ask for one, and our mail provider handles it to deliver that email. It is saved only on your phone. Our server keeps a one-way fingerprint that recognizes the address the next time you type it.',
			],
			items: [],
		},
		{
			heading: 'Your location',
			paragraphs: [
				'Location is optional and used only to find air pressure near you. Your phone rounds it to about 10 km before sending it. The rounded position is kept with your settings, and each pressure reading in your log names its weather station.',
			],
			items: [],
		},
		{
			heading: 'Who can see what',
			paragraphs: [
				'No other member and no moderator can see your tracking log. A summary or an export goes only where you send it.',
				'Posts can be read by signed-in members. An anonymous post shows no name to members or moderators, but it stays linked to your account on our server for replies and safety.',
			],
			items: [],
		},
		{
			heading: 'How it is protected',
			paragraphs: [
				'Your tracking log is encrypted in our database. This is not end-to-end encryption: our server holds the key, so the people who run it could technically read the log. Posts, your display name and your settings are not encrypted in this way.',
				'On your phone, the log is kept out of cloud backups. Notifications never name a condition, a medication or what a post says. Our server’s logs hold no email address, location or anything you wrote.',
			],
			items: [],
		},
		{
			heading: 'Your choices',
			paragraphs: [
				'You can edit or export your log at any time. We keep your data until you delete your account, which you can do in the app or on our website. Deletion is immediate, and copies in our backups expire within 30 days.',
				'For any question about your data, write to support.',
			],
			items: [],
		},
	],
};
