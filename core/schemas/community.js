import * as z from 'zod/mini';
import { createTextSchema, idSchema } from './fields.js';

export const MAX_POST_LENGTH = 5000;
/** In order of urgency. */
export const REPORT_REASONS = ['harmful', 'medical_misinfo', 'spam', 'other'];
export const SUSPENSION_DAYS = [7, 30];

const postBodySchema = createTextSchema({ minimum: 1, maximum: MAX_POST_LENGTH });

/** The fields of the Compose form. `anonymous` has no default: a name is never shown by omission. */
export const postDraftSchema = z.object({ body: postBodySchema, anonymous: z.boolean() });

/** The body of `POST /posts`. */
export const postRequestSchema = z.extend(postDraftSchema, {
	id: z.optional(idSchema),
	spaceId: idSchema,
	parentId: z.nullish(idSchema),
});

/** The body of `PATCH /posts/:id`. Any other key, `anonymous` included, is an error. */
export const postChangesSchema = z.strictObject({ body: postBodySchema });

export const reportRequestSchema = z.object({ reason: z.enum(REPORT_REASONS) });

export const suspensionRequestSchema = z.object({
	days: z.literal(SUSPENSION_DAYS),
	shouldHidePost: z.optional(z.boolean()),
});

/** The body of `POST /notifications/read`. Without a key it selects the whole Inbox. */
export const notificationSelectionSchema = z.strictObject({
	ids: z.optional(z.array(idSchema)),
	threadId: z.optional(idSchema),
});

export const pushTokenRequestSchema = z.object({
	token: createTextSchema({ minimum: 1, maximum: 200 }),
});

export const spaceSchema = z.object({
	name: createTextSchema({ minimum: 2, maximum: 50 }),
	description: createTextSchema({ maximum: 200 }),
});
