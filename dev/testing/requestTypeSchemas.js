import {
  getRequestType,
  SUBMITTABLE_TYPES,
} from '@tallyday/domain/requests/requestTypes';

/** Returns the object schema at the input end of a chain of transforms. */
function getInputObject(schema) {
  return schema.in ? getInputObject(schema.in) : schema;
}

/**
 * Returns the `draft` and `submission` object schemas of each request type. The
 * routes of /requests pass these fields through, so their own schemas lack them.
 */
export function createRequestTypeSchemas(currencyDigits) {
  return Object.fromEntries(
    SUBMITTABLE_TYPES.map(type => {
      const {draft, submission} =
        getRequestType(type).getSchemas(currencyDigits);
      return [
        type,
        {draft: getInputObject(draft), submission: getInputObject(submission)},
      ];
    }),
  );
}
