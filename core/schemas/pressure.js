import * as z from 'zod/mini';
import { eventTimeSchema } from './fields.js';
import { latitudeSchema, longitudeSchema } from './profile.js';
import { RECORD_FIELDS } from './records.js';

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

const { stationId, ...readingFields } = RECORD_FIELDS.pressureReading;

/** The response of `GET /pressure`, from which the app creates records. */
export const pressureReportSchema = z.object({
	stationId,
	...readingFields,
	change24hPascals: z.nullable(z.number()),
	readings: z.array(z.object(readingFields)),
});
