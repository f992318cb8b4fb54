import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@fernshade/core/schemas';
import { MINUTE_MS } from '@fernshade/core/time';
import { and, eq, gt, lte } from 'drizzle-orm';
import { HttpError } from '../http/HttpError.js';
import { computeAuthSubject } from './authSubject.js';
import { composeCodeMail } from './codeMail.js';
import { listCodeQuotas, listFailureQuotas } from './codeQuotas.js';
import { signInCodes } from './tables.js';

export const CODE_LIFETIME_MINUTES = 10;

/** @typedef {{ email: string, ip: string, purpose: 'signIn' | 'deleteAccount' }} CodeRequest */

function generateCode() {
	return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function hashCode(keyring, { email, purpose }, code) {
	return keyring.computeHash('email-code', purpose, email, code);
}

async function updateQuotas(updateQuota, quotas, executor) {
	for (const { limit, subject } of quotas) await updateQuota(limit, subject, executor);
}

function isRecipientRefused(error) {
	return error.command === 'RCPT TO' && error.responseCode >= 500;
}

/**
 * Mails a new code, which replaces the address's previous one. It does the same work for known and
 * unknown addresses. After an SMTP outage the previous code and the quotas are unchanged.
 *
 * @param {object} services
 * @param {CodeRequest} codeRequest
 * @returns {Promise<void>}
 * @throws {HttpError} 429 `rate_limited`, 400 `undeliverable_email` or 503 `service_unavailable`.
 */
export async function sendEmailCode(services, codeRequest) {
	const { database, keyring, mailer, rateLimiter, clock, logger } = services;
	const quotas = listCodeQuotas(codeRequest);
	// A refusal rolls back every count, so one IP address cannot exhaust an address's wider quota.
	await database.transaction((transaction) =>
		updateQuotas(rateLimiter.consumeQuota, quotas, transaction),
	);

	const code = generateCode();
	try {
		await mailer.sendMail(
			composeCodeMail({ ...codeRequest, code, lifetimeMinutes: CODE_LIFETIME_MINUTES }),
		);
	} catch (error) {
		if (isRecipientRefused(error)) {
			logger.warn({ error }, 'The SMTP server refused a recipient');
			throw new HttpError(400, 'undeliverable_email', 'email: the mail server refused the address');
		}
		await updateQuotas(rateLimiter.refundQuota, quotas, database);
		throw new HttpError(503, 'service_unavailable', 'The mail server is unavailable', {
			cause: error,
		});
	}

	const values = {
		codeHash: hashCode(keyring, codeRequest, code),
		expiresAt: new Date(clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
	};
	await database
		.insert(signInCodes)
		.values({ authSubject: computeAuthSubject(keyring, codeRequest.email), ...values })
		.onConflictDoUpdate({ target: signInCodes.authSubject, set: values });
}

/**
 * Consumes a code and runs `onRedeem` in the same transaction, so that a failure keeps the code.
 *
 * @template Result
 * @param {object} services
 * @param {CodeRequest & { code: string }} attempt
 * @param {(transaction: object, authSubject: string) => Promise<Result>} onRedeem
 * @returns {Promise<Result>}
 * @throws {HttpError} 400 `invalid_code`, or 429 `rate_limited` even if the code is correct.
 */
export async function redeemEmailCode(
	{ database, keyring, rateLimiter, clock },
	attempt,
	onRedeem,
) {
	const quotas = listFailureQuotas(attempt);
	const authSubject = computeAuthSubject(keyring, attempt.email);

	const redemption = await database.transaction(async (transaction) => {
		// Counting first locks the counters, so parallel attempts cannot exceed the limit.
		await updateQuotas(rateLimiter.consumeQuota, quotas, transaction);
		const { rowCount } = await transaction
			.delete(signInCodes)
			.where(
				and(
					eq(signInCodes.authSubject, authSubject),
					eq(signInCodes.codeHash, hashCode(keyring, attempt, attempt.code)),
					gt(signInCodes.expiresAt, new Date(clock.now())),
				),
			);
		if (rowCount === 0) return null;
		await updateQuotas(rateLimiter.refundQuota, quotas, transaction);
		return { result: await onRedeem(transaction, authSubject) };
	});
	if (!redemption) throw new HttpError(400, 'invalid_code', 'code is wrong, used or expired');
	return redemption.result;
}

/**
 * Deletes the codes that have expired unused.
 *
 * @param {{ database: object, clock: { now: () => number } }} services
 * @returns {Promise<void>}
 */
export async function deleteExpiredCodes({ database, clock }) {
	await database.delete(signInCodes).where(lte(signInCodes.expiresAt, new Date(clock.now())));
}
