import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on loopback, which collects `{ recipients, source }` in `messages`. It
 * refuses recipients named `unknown`, and every connection after `setAvailability(false)`.
 *
 * @returns {Promise<{ smtpUrl: string, messages: object[], setAvailability: Function, close: Function }>}
 */
export async function startSmtpServer() {
	const messages = [];
	let isAvailable = true;
	const createRefusal = (responseCode, message) =>
		Object.assign(new Error(message), { responseCode });

	const smtpServer = new SMTPServer({
		disabledCommands: ['AUTH', 'STARTTLS'],
		disableReverseLookup: true,
		onConnect: (_session, callback) =>
			callback(isAvailable ? null : createRefusal(421, 'Unavailable')),
		onRcptTo: ({ address }, _session, callback) =>
			callback(address.startsWith('unknown@') ? createRefusal(550, `No mailbox ${address}`) : null),
		async onData(stream, { envelope }, callback) {
			const recipients = envelope.rcptTo.map(({ address }) => address);
			messages.push({ recipients, source: await text(stream) });
			callback();
		},
	});
	const listener = smtpServer.listen(0, '127.0.0.1');
	await once(listener, 'listening');

	return {
		smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
		messages,
		setAvailability(value) {
			isAvailable = value;
		},
		close: () => new Promise((resolve) => smtpServer.close(resolve)),
	};
}
