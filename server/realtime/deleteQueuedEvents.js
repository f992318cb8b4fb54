import { sql } from 'drizzle-orm';
import { socketIoAttachments } from './tables.js';

/**
 * Deletes the stored events that name a user, which the adapter would keep for up to a minute.
 *
 * @param {object} transaction
 * @param {{ userId: string }} options
 * @returns {Promise<void>}
 */
export async function deleteQueuedEvents(transaction, { userId }) {
	await transaction
		.delete(socketIoAttachments)
		.where(sql`position(${Buffer.from(userId)}::bytea in ${socketIoAttachments.payload}) > 0`);
}
