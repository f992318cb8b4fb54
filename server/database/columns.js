import { bigint, customType } from 'drizzle-orm/pg-core';

/** A `bytea` column, read and written as a Buffer. */
export const bytea = customType({ dataType: () => 'bytea' });

/**
 * Defines a column that numbers rows in order of insertion, the key of a paged list.
 *
 * @returns {object} A column builder.
 */
export const createSequenceColumn = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
