import {getMonthRange} from '@tallyday/domain/common/dates';
import {
  REQUEST_STATUSES,
  SUBMITTED_STATUSES,
} from '@tallyday/domain/requests/lifecycle';
import {REQUEST_TYPES} from '@tallyday/domain/requests/requestTypes';
import {buildPage} from '../../lib/pagination.js';
import {canViewRequestOwner, listRequestActions} from '../access/policy.js';
import {findRequestEvents} from './events.repository.js';
import {presentEvent, presentRequest} from './presentRequest.js';
import {loadVisibleRequest, resolveOwnerFilter} from './requestAccess.js';
import {
  findPayslipId,
  findRequests,
  REQUEST_ORDERS,
} from './requests.repository.js';
import {listVisibleLinkIds} from './resubmission.service.js';
import {refreshWarnings} from './warnings.service.js';

export async function listRequests(context, query) {
  const {actor} = context;
  const {scope, type, status, month, isPaid, cursor, limit} = query;
  const owner = await resolveOwnerFilter(context, query);
  const visibleStatuses =
    scope === 'own' && owner.employeeId === actor.id
      ? REQUEST_STATUSES
      : SUBMITTED_STATUSES;
  const rows = await findRequests(context, {
    ...owner,
    ...(month && getMonthRange(month)),
    statuses: visibleStatuses.filter(item => !status || item === status),
    types: type ? [type] : REQUEST_TYPES,
    isPaid,
    order:
      month || scope === 'team'
        ? REQUEST_ORDERS.latestDateFirst
        : REQUEST_ORDERS.newestFirst,
    cursor: cursor && {createdAt: cursor[0], id: cursor[1], date: cursor[2]},
    limit,
  });
  return buildPage(
    await refreshWarnings(context, rows),
    limit,
    row => [new Date(row.createdAt), row.id, row.date],
    row => presentRequest(context, row),
  );
}

export async function getRequestDetail(context, requestId) {
  const {database, requestRegistry, actor} = context;
  const [request] = await refreshWarnings(context, [
    await loadVisibleRequest(database, context, requestId),
  ]);
  const canViewOwner = canViewRequestOwner(actor, request);
  const [events, payslipId, visibleLinkIds, ...typeDetails] = await Promise.all(
    [
      findRequestEvents(database, actor.companyId, requestId),
      request.payRunId && request.employeeId === actor.id
        ? findPayslipId(database, actor.companyId, request)
        : null,
      listVisibleLinkIds(context, request),
      ...requestRegistry
        .listValues('loadDetail')
        .map(loadDetail => loadDetail(context, request, {canViewOwner})),
    ],
  );
  const actions = listRequestActions(actor, request).filter(
    action => action !== 'resubmit' || !request.resubmissionId,
  );
  return Object.assign(presentRequest(context, request), ...typeDetails, {
    events: events.map(event => presentEvent(context, event)),
    payslipId,
    visibleLinkIds,
    actions,
    canDecide: actions.includes('approve'),
  });
}
