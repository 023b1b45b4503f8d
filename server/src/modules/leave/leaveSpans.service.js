import {addDays} from '@tallyday/domain/common/dates';
import {buildPage} from '../../lib/pagination.js';
import {canViewEmployee, getTeamSupervisorId} from '../access/policy.js';
import {findOverlappingSpans, findTeamSpans} from './leaveSpans.repository.js';

const UPCOMING_DAY_COUNT = 14;

export async function listOverlappingLeave({database, actor}, leave) {
  const spans = await findOverlappingSpans(database, leave);
  return spans.filter(({employeeId, supervisorId}) =>
    canViewEmployee(actor, {id: employeeId, supervisorId}),
  );
}

export async function listUpcomingLeave(context, query) {
  const {database, actor, today} = context;
  const supervisorId = await getTeamSupervisorId(context);
  const spans = await findTeamSpans(
    database,
    {companyId: actor.companyId, supervisorId},
    {...query, startDate: today, endDate: addDays(today, UPCOMING_DAY_COUNT)},
  );
  return buildPage(spans, query.limit, span => [span.startDate, span.id]);
}
