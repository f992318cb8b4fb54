import { customType } from 'drizzle-orm/pg-core';

/** A `bytea` column, read and written as a Buffer. */
export const bytea = customType({ dataType: () => 'bytea' });
