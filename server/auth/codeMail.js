const TEXTS_BY_PURPOSE = {
	signIn: {
		subject: 'Your Fernshade sign-in code',
		introduction: 'Your code to sign in to Fernshade is:',
	},
	deleteAccount: {
		subject: 'Your code to delete your Fernshade account',
		introduction: 'Your code to permanently delete your Fernshade account is:',
	},
};

/**
 * Composes the mail that carries a code. It is plain text, so that it follows the reader's own
 * dark theme and text size, and it names no health condition.
 *
 * @param {{ email: string, code: string, purpose: 'signIn' | 'deleteAccount', lifetimeMinutes: number }} options
 * @returns {{ to: string, subject: string, text: string }}
 */
export function composeCodeMail({ email, code, purpose, lifetimeMinutes }) {
	const { subject, introduction } = TEXTS_BY_PURPOSE[purpose];
	const paragraphs = [
		introduction,
		code,
		`It works once, for the next ${lifetimeMinutes} minutes. Please keep it to yourself.`,
		'If you did not ask for it, you can ignore this email.',
	];
	return { to: email, subject, text: `${paragraphs.join('\n\n')}\n` };
}
