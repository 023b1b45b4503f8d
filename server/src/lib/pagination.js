import {idSchema, instantSchema} from '@tallyday/domain/common/validation';
import {z} from 'zod';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
const LIMIT_MESSAGE = `Use a whole number from 1 to ${MAX_PAGE_SIZE}.`;
const CURSOR_MESSAGE = 'Use the nextCursor of the previous page.';

/** Sort keys of a list that is ordered by an instant, then by id. */
export const INSTANT_CURSOR = [instantSchema, idSchema];

/** Sort keys of a list that is ordered by a name, then by id. */
export const NAME_CURSOR = [z.string().regex(/^[^\0]*$/), idSchema];

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/**
 * The query string of a list. `cursor` parses to the sort key values of the
 * previous page's last row, which `sortKeySchemas` validate.
 */
export function createListQuerySchema(sortKeySchemas, filters = {}) {
  const sortKeysSchema = z.tuple(sortKeySchemas);
  return z.object({
    ...filters,
    limit: z.coerce
      .number(LIMIT_MESSAGE)
      .int()
      .min(1)
      .max(MAX_PAGE_SIZE)
      .default(DEFAULT_PAGE_SIZE),
    cursor: z
      .string(CURSOR_MESSAGE)
      .transform(cursor => sortKeysSchema.safeParse(decodeCursor(cursor)).data)
      .refine(Boolean, CURSOR_MESSAGE)
      .optional(),
  });
}

export function createListSchema(itemSchema, extraFields = {}) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
    ...extraFields,
  });
}

/** Builds a page from `rows`, which were selected with `LIMIT limit + 1`. */
export function buildPage(rows, limit, getSortKeys, presentRow = row => row) {
  const pageRows = rows.slice(0, limit);
  return {
    items: pageRows.map(row => presentRow(row)),
    nextCursor:
      rows.length > limit
        ? Buffer.from(JSON.stringify(getSortKeys(pageRows.at(-1)))).toString(
            'base64url',
          )
        : null,
  };
}
