import {groupApprovals} from '@tallyday/domain/approvals/approvalGroups';
import {
  getWaitingCutoff,
  OVERDUE_DAY_COUNT,
} from '@tallyday/domain/approvals/waitingTime';
import {buildPage} from '../../lib/pagination.js';
import {assertAdministrator, canViewQueuedOwner} from '../access/policy.js';
import {presentRequest} from '../requests/presentRequest.js';
import {refreshWarnings} from '../requests/warnings.service.js';
import {
  findApprovalQueue,
  findOwnerApprovals,
  findQueueApprovers,
  findQueueOwners,
  summarizeApprovalQueue,
} from './approvals.repository.js';

// A group is never split, so a page ends with the group that reaches this count.
const PAGE_REQUEST_COUNT = 1000;

function assertScopeAllowed(actor, scope) {
  if (scope === 'company') {
    assertAdministrator(actor);
  }
}

/** Returns `presentRequest` for a row that also has the queue columns of every type. */
function createApprovalPresenter(context) {
  const presenters = context.requestRegistry.listValues('presentQueueFields');
  return row => {
    const access = {canViewOwner: canViewQueuedOwner(context.actor, row)};
    return Object.assign(
      presentRequest(context, row),
      ...presenters.map(presentQueueFields => presentQueueFields(row, access)),
    );
  };
}

export async function listApprovals(context, query) {
  assertScopeAllowed(context.actor, query.scope);
  return buildPage(
    await refreshWarnings(context, await findApprovalQueue(context, query)),
    query.limit,
    row => [new Date(row.submittedAt), row.id],
    createApprovalPresenter(context),
  );
}

function countPageOwners(owners, limit) {
  let requestCount = 0;
  const lastIndex = owners.slice(0, limit).findIndex(owner => {
    requestCount += owner.requestCount;
    return requestCount >= PAGE_REQUEST_COUNT;
  });
  return lastIndex === -1 ? limit : lastIndex + 1;
}

/** `totalCount` covers every page and every type. */
export async function listApprovalGroups(context, query) {
  const {scope, approverId, limit} = query;
  assertScopeAllowed(context.actor, scope);
  const [owners, {totalCount}] = await Promise.all([
    findQueueOwners(context, query),
    summarizeApprovalQueue(context, scope, {approverId}),
  ]);
  const {items: ownerIds, nextCursor} = buildPage(
    owners,
    countPageOwners(owners, limit),
    ({name, id}) => [name, id],
    ({id}) => id,
  );
  const rows = await refreshWarnings(
    context,
    await findOwnerApprovals(context, query, ownerIds),
  );
  return {
    items: groupApprovals(rows.map(createApprovalPresenter(context))),
    nextCursor,
    totalCount,
  };
}

export async function getApprovalSummary(context, scope) {
  assertScopeAllowed(context.actor, scope);
  const summary = await summarizeApprovalQueue(context, scope);
  return {
    ...summary,
    oldestSubmittedAt: context.zone.formatInstant(summary.oldestSubmittedAt),
  };
}

export async function listApprovers(context) {
  const overdueCutoff = getWaitingCutoff(context.now, OVERDUE_DAY_COUNT);
  return {items: await findQueueApprovers(context, overdueCutoff)};
}
