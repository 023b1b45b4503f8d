import {
  createClaimDraftSchema,
  createClaimSchema,
} from '@tallyday/domain/claims/claim';
import {
  leaveDraftSchema,
  leaveFieldsSchema,
} from '@tallyday/domain/leave/leave';
import {
  mileageDraftSchema,
  mileageFieldsSchema,
} from '@tallyday/domain/mileage/trip';
import {
  createOvertimeSchema,
  overtimeDraftSchema,
} from '@tallyday/domain/overtime/overtime';

/** Returns the object schema at the input end of a chain of transforms. */
function getInputObject(schema) {
  return schema.in ? getInputObject(schema.in) : schema;
}

/**
 * Returns the `draft` and `submission` object schemas of each request type. The
 * routes of /requests pass these fields through, so their own schemas lack them.
 */
export function createRequestTypeSchemas(currencyDigits) {
  const pairSchemas = (draft, submission) => ({
    draft,
    submission: getInputObject(submission),
  });
  return {
    mileage: pairSchemas(mileageDraftSchema, mileageFieldsSchema),
    leave: pairSchemas(leaveDraftSchema, leaveFieldsSchema),
    claim: pairSchemas(
      createClaimDraftSchema({currencyDigits}),
      createClaimSchema({currency: {currencyDigits}}),
    ),
    overtime: pairSchemas(overtimeDraftSchema, createOvertimeSchema({})),
  };
}
