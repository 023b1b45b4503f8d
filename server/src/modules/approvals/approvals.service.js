import {buildPage} from '../../lib/pagination.js';
import {assertAdministrator} from '../access/visibility.js';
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

export async function listApprovals({database, actor, zone}, query) {
  assertScopeAllowed(actor, query.scope);
  return buildPage(
    await findApprovalQueue(database, actor, query),
    query.limit,
    row => [new Date(row.submittedAt), row.id],
    row => presentRequest(row, zone),
  );
}

export async function getApprovalSummary({database, actor, zone}, scope) {
  assertScopeAllowed(actor, scope);
  const summary = await summarizeApprovalQueue(database, actor, scope);
  return {
    ...summary,
    oldestSubmittedAt: zone.formatInstant(summary.oldestSubmittedAt),
  };
}
