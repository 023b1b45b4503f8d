import * as registry from './registry.js';

/**
 * The descriptor of each request type:
 * - `type`, its name in the API, and `sortOrder`.
 * - `label` and `describeRequest(request, currency, today)`: notification text.
 * - `getSchemas(currencyDigits)`: returns the zod schemas of the fields of a
 *   `draft` and of a `submission`, without the rules that need stored data.
 *   Without it, the type cannot be sent to `POST /requests`.
 * - `cancellation`, if an approved one can be cancelled: its `noun`, and
 *   `hasParts` if dates can select a part of it.
 * - `needsReview(request)`, if one can be unfit for bulk approval without a warning.
 * - `allowsEntryOnBehalf`, if HR can enter it for someone else.
 * - `pay`, if the type affects pay; pay/payItems.js documents it.
 */
export const REQUEST_TYPE_DESCRIPTORS = Object.values(registry).sort(
  (left, right) => left.sortOrder - right.sortOrder,
);

export const REQUEST_TYPES = REQUEST_TYPE_DESCRIPTORS.map(({type}) => type);

export const SUBMITTABLE_TYPES = REQUEST_TYPES.filter(
  type => getRequestType(type).getSchemas,
);

/** Returns undefined for a `type` that this release does not know. */
export function getRequestType(type) {
  return REQUEST_TYPE_DESCRIPTORS.find(descriptor => descriptor.type === type);
}
