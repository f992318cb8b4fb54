import * as z from 'zod/mini';
import { addIssue } from './issues.js';

export const SIGN_IN_CODE_LENGTH = 8;

const MAX_EMAIL_LENGTH = 254;
const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

/** Normalizes an address to lower case without surrounding white space. */
export const emailSchema = z.string().check(z.trim(), z.toLowerCase(), (context) => {
	const isValid =
		context.value.length <= MAX_EMAIL_LENGTH &&
		z.regexes.html5Email.test(context.value) &&
		/@.+\./.test(context.value);
	if (!isValid) addIssue(context, { code: 'invalid_email' });
});

/** Accepts a code that was pasted with spaces or hyphens. */
const signInCodeSchema = z.string().check(
	z.overwrite((code) => code.replace(/[\s-]/g, '')),
	(context) => {
		if (!CODE_PATTERN.test(context.value)) {
			addIssue(context, { code: 'invalid_code_format', expected: SIGN_IN_CODE_LENGTH });
		}
	},
);

export const codeRequestSchema = z.object({ email: emailSchema });
export const sessionRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
