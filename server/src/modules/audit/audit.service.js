import {describeAuditEvent} from '@tallyday/domain/audit/auditText';
import {PERSON_ID_FIELDS} from '@tallyday/domain/audit/fieldLabels';
import {buildPage} from '../../lib/pagination.js';
import {getVisibleEmployee} from '../access/policy.js';
import {findAuditEvents, findNamesById} from './audit.repository.js';

export async function listAuditEvents(context, query) {
  const {database, actor, zone} = context;
  const {companyId} = actor;
  const [events] = await Promise.all([
    findAuditEvents(database, companyId, query),
    getVisibleEmployee(context, query.employeeId),
  ]);
  const namesById = await findNamesById(
    database,
    companyId,
    events
      .flatMap(event => event.changes)
      .filter(({field}) => PERSON_ID_FIELDS.includes(field))
      .flatMap(({oldValue, newValue}) => [oldValue, newValue]),
  );
  return buildPage(
    events,
    query.limit,
    event => [event.sequenceNumber],
    event => ({
      ...event,
      ...describeAuditEvent(event, {...actor, namesById}),
      actorName: event.actorName ?? 'Tallyday',
      createdAt: zone.formatInstant(event.createdAt),
    }),
  );
}
