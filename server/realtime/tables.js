import { bigserial, pgTable, timestamp } from 'drizzle-orm/pg-core';
import { bytea } from '../database/columns.js';

/** The Socket.IO adapter passes events larger than a NOTIFY payload through this table. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
	id: bigserial({ mode: 'number' }).primaryKey(),
	createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
	payload: bytea(),
});
