import nodemailer from 'nodemailer';

// Shorter than the app's 10 s request timeout, so that a silent SMTP server yields a 503.
const SMTP_TIMEOUT_MS = 8000;

/**
 * Creates the production mailer. Each mail opens its own connection, so an outage leaves no state.
 *
 * @param {{ smtpUrl: string, mailFrom: string, supportEmail: string }} config
 * @returns {{ sendMail: (message: object) => Promise<unknown> }}
 */
export function createSmtpMailer({ smtpUrl, mailFrom, supportEmail }) {
	return nodemailer.createTransport(
		{
			url: smtpUrl,
			dnsTimeout: SMTP_TIMEOUT_MS,
			connectionTimeout: SMTP_TIMEOUT_MS,
			greetingTimeout: SMTP_TIMEOUT_MS,
			socketTimeout: SMTP_TIMEOUT_MS,
		},
		{ from: mailFrom, replyTo: supportEmail, headers: { 'Auto-Submitted': 'auto-generated' } },
	);
}
