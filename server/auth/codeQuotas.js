import { HOUR_MS } from '@fernshade/core/time';
import ipaddr from 'ipaddr.js';

function createHourlyQuota(name, maxCount, subject) {
	return { limit: { name, maxCount, windowMs: HOUR_MS }, subject };
}

// One IPv6 subscriber controls a whole /64, so that prefix counts as one address.
function getNetwork(ip) {
	if (!ipaddr.isValid(ip)) return 'unknown';
	const address = ipaddr.process(ip);
	return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, 4).join(':');
}

/**
 * Lists the quotas that sending a code consumes.
 *
 * @param {{ email: string, ip: string }} requester
 * @returns {{ limit: object, subject: string }[]}
 */
export function listCodeQuotas({ email, ip }) {
	const network = getNetwork(ip);
	return [
		createHourlyQuota('codes-per-email-and-ip', 5, `${email} ${network}`),
		createHourlyQuota('codes-per-email', 25, email),
		createHourlyQuota('codes-per-ip', 60, network),
	];
}

/**
 * Lists the quotas that a wrong code consumes.
 *
 * @param {{ email: string, ip: string }} requester
 * @returns {{ limit: object, subject: string }[]}
 */
export function listFailureQuotas({ email, ip }) {
	return [
		createHourlyQuota('failures-per-email-and-ip', 10, `${email} ${getNetwork(ip)}`),
		createHourlyQuota('failures-per-email', 50, email),
	];
}
