import { emailSchema } from '@fernshade/core/schemas';
import parseAddresses from 'nodemailer/lib/addressparser';
import * as z from 'zod/mini';

const MIN_SECRET_LENGTH = 32;

function createIntegerSchema(maximum) {
	return z.pipe(z.string().check(z.regex(/^\d+$/)), z.coerce.number().check(z.lte(maximum)));
}

function isSender(text) {
	const addresses = parseAddresses(text);
	return addresses.length === 1 && z.regexes.html5Email.test(addresses[0].address);
}

const secretVariable = {
	schema: z.string().check(z.minLength(MIN_SECRET_LENGTH)),
	expected: `at least ${MIN_SECRET_LENGTH} characters`,
};

const SERVER_VARIABLES = {
	databaseUrl: {
		name: 'DATABASE_URL',
		schema: z.url({ protocol: /^postgres(ql)?$/ }),
		expected: 'a postgres:// URL, with any password percent-encoded',
	},
	serverSecret: { name: 'SERVER_SECRET', ...secretVariable },
	smtpUrl: {
		name: 'SMTP_URL',
		schema: z.url({ protocol: /^smtps?$/, hostname: /./ }),
		expected: 'an smtp:// or smtps:// URL, with any password percent-encoded',
	},
	mailFrom: {
		name: 'MAIL_FROM',
		schema: z.string().check(z.refine(isSender)),
		expected: 'one address, such as "Fernshade <hello@example.org>"',
	},
	supportEmail: { name: 'SUPPORT_EMAIL', schema: emailSchema, expected: 'an email address' },
	trustProxy: {
		name: 'TRUST_PROXY',
		schema: createIntegerSchema(255),
		expected: 'the number of proxies in front of the server, 0 for none',
	},
	port: {
		name: 'PORT',
		schema: z.prefault(createIntegerSchema(65_535), '4000'),
		expected: 'an integer from 0 to 65535',
	},
	host: {
		name: 'HOST',
		schema: z.optional(z.union([z.hostname(), z.ipv6()])),
		expected: 'a host name or IP address',
	},
	pressureFeedUrl: {
		name: 'PRESSURE_FEED_URL',
		schema: z.optional(z.url({ protocol: /^https?$/ })),
		expected: 'an http:// or https:// URL',
	},
};

const VARIABLES = {
	...SERVER_VARIABLES,
	newServerSecret: { name: 'NEW_SERVER_SECRET', ...secretVariable },
};

/**
 * Reads the configuration from environment variables. An empty variable counts as unset.
 *
 * @param {Record<string, string | undefined>} environment
 * @param {string[]} [keys] - The keys to read; by default all that the server needs.
 * @returns {object}
 * @throws {Error} Naming each missing or invalid variable, without quoting its value.
 */
export function readConfig(environment, keys = Object.keys(SERVER_VARIABLES)) {
	const config = {};
	const errorMessages = [];
	for (const key of keys) {
		const { name, schema, expected } = VARIABLES[key];
		const value = environment[name] || undefined;
		const result = schema.safeParse(value);
		if (result.success) config[key] = result.data;
		else errorMessages.push(`${name} is ${value ? 'invalid' : 'not set'}: expected ${expected}`);
	}
	if (errorMessages.length > 0) throw new Error(errorMessages.join('\n'));
	return config;
}
