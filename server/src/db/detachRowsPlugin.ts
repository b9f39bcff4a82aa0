import type { KyselyPlugin } from 'kysely';

/**
 * Moves rows out of the driver's result object, which survives until a major garbage collection.
 * Otherwise every row of an export is promoted to the old generation and inflates the heap.
 */
export const detachRowsPlugin: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: ({ result }) => Promise.resolve({ ...result, rows: result.rows.splice(0) }),
};
