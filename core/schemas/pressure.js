import * as z from 'zod/mini';
import { eventTimeSchema } from './fields.js';
import { latitudeSchema, longitudeSchema } from './profile.js';

const decimalTextSchema = z.pipe(z.string().check(z.regex(/^-?\d+(\.\d+)?$/)), z.transform(Number));

/** The query of `GET /pressure`. An empty `since` counts as absent. */
export const pressureQuerySchema = z.object({
	lat: z.pipe(decimalTextSchema, latitudeSchema),
	lon: z.pipe(decimalTextSchema, longitudeSchema),
	since: z.optional(
		z.pipe(
			z.transform((since) => since || undefined),
			z.optional(eventTimeSchema),
		),
	),
});
