import {buildPage} from '../../lib/pagination.js';
import {assertAdministrator, canViewQueuedOwner} from '../access/policy.js';
import {
  findApprovalQueue,
  summarizeApprovalQueue,
} from './approvals.repository.js';
import {presentRequest} from '../requests/presentRequest.js';

function assertScopeAllowed(actor, scope) {
  if (scope === 'company') {
    assertAdministrator(actor);
  }
}

/** `presentRequest` for a `row` that also has the queue columns of every type. */
function presentApproval(context, row) {
  return Object.assign(
    {...row, ...presentRequest(context, row)},
    ...context.requestRegistry
      .listValues('presentQueueFields')
      .map(presentQueueFields =>
        presentQueueFields(row, {
          canViewOwner: canViewQueuedOwner(context.actor, row),
        }),
      ),
  );
}

export async function listApprovals(context, query) {
  assertScopeAllowed(context.actor, query.scope);
  return buildPage(
    await findApprovalQueue(context, query),
    query.limit,
    row => [new Date(row.submittedAt), row.id],
    row => presentApproval(context, row),
  );
}

export async function getApprovalSummary(context, scope) {
  assertScopeAllowed(context.actor, scope);
  const summary = await summarizeApprovalQueue(context, scope);
  return {
    ...summary,
    oldestSubmittedAt: context.zone.formatInstant(summary.oldestSubmittedAt),
  };
}
