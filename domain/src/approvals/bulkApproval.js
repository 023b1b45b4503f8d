import {z} from 'zod';
import {
  flagSchema,
  idempotencyKeySchema,
  idSchema,
} from '../common/validation.js';
import {MAX_BULK_APPROVAL_COUNT, versionSchema} from '../requests/lifecycle.js';

const ITEMS_MESSAGE = `Choose up to ${MAX_BULK_APPROVAL_COUNT} requests.`;

/** These can change while a request keeps its `version`. */
const REVIEWED_FIELDS = ['amount', 'days'];

/** Parsing removes the other properties of a request or a `buildApprovalItem` result. */
export const bulkItemSchema = z.object(
  {
    id: idSchema,
    version: versionSchema,
    hasWarnings: flagSchema.nullish(),
    ...Object.fromEntries(
      REVIEWED_FIELDS.map(field => [
        field,
        z.number(`Send the ${field} that you reviewed.`).nullish(),
      ]),
    ),
  },
  ITEMS_MESSAGE,
);

/** Calls with the same `bulkId` are parts of one bulk approval. */
export const bulkApprovalSchema = z.object({
  items: z
    .array(bulkItemSchema, ITEMS_MESSAGE)
    .max(MAX_BULK_APPROVAL_COUNT, ITEMS_MESSAGE),
  bulkId: idempotencyKeySchema,
});

export function hasChangedSinceReview(request, item) {
  const hasNewWarning =
    item.hasWarnings === false && request.warnings.length > 0;
  return (
    hasNewWarning ||
    REVIEWED_FIELDS.some(
      field => item[field] != null && item[field] !== request[field],
    )
  );
}
