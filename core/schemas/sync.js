import * as z from 'zod/mini';

export const MAX_PUSH_RECORD_COUNT = 500;
export const MAX_PUSH_BYTES = 2_000_000;

/** The body of `POST /sync/push`. Each record is validated on its own, by `parseRecord`. */
export const pushRequestSchema = z.object({ records: z.array(z.unknown()) });
