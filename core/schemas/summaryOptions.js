import * as z from 'zod/mini';
import { createTextSchema } from './fields.js';

/** What the member chooses about the doctor summary. An empty `printedName` prints no name. */
export const summaryOptionsSchema = z.object({
	printedName: createTextSchema({ maximum: 50 }).check(z.trim()),
	includeNotes: z.boolean(),
	includeCycle: z.boolean(),
	paperSize: z.enum(['a4', 'letter']),
});
