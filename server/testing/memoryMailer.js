import { SIGN_IN_CODE_LENGTH } from '@fernshade/core/schemas';

const CODE_LINE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`, 'm');

/**
 * Finds the code in the text of a mail.
 *
 * @param {string} text
 * @returns {string | undefined}
 */
export function extractCode(text) {
	return text.match(CODE_LINE_PATTERN)?.[0];
}

/**
 * Creates a mailer that keeps its messages in `messages`. `findLatestCode(email?)` returns
 * `{ email, code }` for the latest mail, to `email` if given, or null.
 *
 * @returns {{ messages: object[], sendMail: Function, findLatestCode: Function }}
 */
export function createMemoryMailer() {
	const messages = [];
	return {
		messages,
		async sendMail(message) {
			messages.push(message);
		},
		findLatestCode(email) {
			const message = messages.findLast(({ to }) => email === undefined || to === email);
			return message ? { email: message.to, code: extractCode(message.text) } : null;
		},
	};
}
