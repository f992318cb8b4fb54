import * as z from 'zod/mini';
import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '../profile/index.js';
import { displayNameSchema } from './displayName.js';

export const latitudeSchema = z.number().check(z.gte(-90), z.lte(90));
export const longitudeSchema = z.number().check(z.gte(-180), z.lte(180));

/** The body of `PATCH /me`. Any other key is an error. */
export const profileChangesSchema = z.partial(
	z.strictObject({
		displayName: z.nullable(displayNameSchema),
		onboardingCompleted: z.boolean(),
		guidelinesAccepted: z.boolean(),
		theme: z.enum(['dark', 'light', 'system']),
		migraineMode: z.boolean(),
		textScale: z.number().check(z.gte(MIN_TEXT_SCALE), z.lte(MAX_TEXT_SCALE)),
		reducedMotion: z.boolean(),
		handedness: z.enum(['left', 'right']),
		cycleTracking: z.boolean(),
		replyNotify: z.boolean(),
		locationEnabled: z.boolean(),
		locationLat: z.nullable(latitudeSchema),
		locationLon: z.nullable(longitudeSchema),
	}),
);

export const DELETION_CONFIRMATION = 'DELETE';

/** The body of `DELETE /me`. */
export const accountDeletionSchema = z.object({
	confirmation: z.literal(DELETION_CONFIRMATION),
	shouldDeletePostBodies: z.prefault(z.boolean(), false),
});
