import * as z from 'zod/mini';
import { displayNameSchema } from './displayName.js';

export const MIN_TEXT_SCALE = 1;
export const MAX_TEXT_SCALE = 2;

/** The profile fields that a member can change, with their values on a new account. */
export const DEFAULT_PROFILE = {
	displayName: null,
	onboardingCompleted: false,
	guidelinesAccepted: false,
	theme: 'dark',
	migraineMode: false,
	textScale: MIN_TEXT_SCALE,
	reducedMotion: false,
	handedness: 'right',
	cycleTracking: false,
	replyNotify: true,
	locationEnabled: false,
	locationLat: null,
	locationLon: null,
};

export const latitudeSchema = z.number().check(z.gte(-90), z.lte(90));
export const longitudeSchema = z.number().check(z.gte(-180), z.lte(180));

/** The body of `PATCH /me`. Any other key is an error. */
export const profileChangesSchema = z.partial(
	z.strictObject({
		displayName: displayNameSchema,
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
