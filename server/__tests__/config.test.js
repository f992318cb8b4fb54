import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readConfig } from '../config.js';

const REQUIRED_VARIABLES = {
	DATABASE_URL: 'postgres:///fernshade?host=/run/postgresql',
	SERVER_SECRET: 's'.repeat(32),
	SMTP_URL: 'smtps://user:password@mail.fernshade.test',
	MAIL_FROM: 'Fernshade <hello@fernshade.test>',
	SUPPORT_EMAIL: 'support@fernshade.test',
	TRUST_PROXY: '0',
};

const INVALID_VALUES = {
	DATABASE_URL: ['fernshade', 'mysql://database.fernshade.test/fernshade'],
	SERVER_SECRET: ['s'.repeat(31)],
	SMTP_URL: ['mail.fernshade.test:25', 'smtp:///path'],
	MAIL_FROM: ['No address', 'a@fernshade.test, b@fernshade.test'],
	SUPPORT_EMAIL: ['support'],
	TRUST_PROXY: ['true', '-1', '1.5'],
	PORT: ['65536', '80a'],
	HOST: ['http://localhost'],
	PRESSURE_FEED_URL: ['ftp://feed.fernshade.test'],
};

describe('readConfig', () => {
	it('parses valid values and treats an empty optional one as unset', () => {
		const { trustProxy, port, host, pressureFeedUrl } = readConfig({
			...REQUIRED_VARIABLES,
			PORT: '',
			HOST: '0.0.0.0',
		});
		assert.deepEqual([trustProxy, port, host, pressureFeedUrl], [0, 4000, '0.0.0.0', undefined]);
	});

	it('names every missing variable at once', () => {
		const expected = Object.keys(REQUIRED_VARIABLES).map((name) => `${name} is not set.*`);
		assert.throws(() => readConfig({}), { message: new RegExp(`^${expected.join('\n')}$`) });
	});

	for (const [name, values] of Object.entries(INVALID_VALUES)) {
		it(`names an invalid ${name} without quoting it`, () => {
			for (const value of values) {
				assert.throws(
					() => readConfig({ ...REQUIRED_VARIABLES, [name]: value }),
					({ message }) => message.startsWith(`${name} is invalid`) && !message.includes(value),
				);
			}
		});
	}
});
