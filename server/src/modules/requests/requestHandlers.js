import {claimHandler} from '../claims/claims.handler.js';
import {leaveHandler} from '../leave/leave.handler.js';
import {mileageHandler} from '../mileage/mileage.handler.js';
import {overtimeHandler} from '../overtime/overtime.handler.js';

/**
 * What the lifecycle needs from each request type:
 * - `label` and `describeRequest(request, currency)`: notification text.
 * - `presentFields(request, zone)`: returns the type's part of the response.
 * - `prepareDraft(context, input)`: returns the request's entered fields.
 * - `prepareSubmission(transaction, context, input)`: applies every rule under
 *   the owner's lock, and returns the entered and the computed fields.
 * - `saveDetails(transaction, companyId, request)`, optional: writes the rows
 *   of other tables after a draft or a submission is stored.
 * - `applyDecision(transaction, companyId, request)`, optional: runs in the
 *   transaction that approves, rejects or withdraws the request.
 */
export const REQUEST_HANDLERS = {
  mileage: mileageHandler,
  leave: leaveHandler,
  claim: claimHandler,
  overtime: overtimeHandler,
};
