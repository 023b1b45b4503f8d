import {getFieldLabel} from '@tallyday/domain/audit/fieldLabels';
import {mergeObjects} from '@tallyday/domain/common/collections';
import {SUBMITTED_STATUSES} from '@tallyday/domain/requests/lifecycle';
import {EXPORT_PAGE_SIZE, iterateRows} from '../../lib/csv.js';
import {listAuditEvents} from '../audit/audit.service.js';
import {PAY_LINE_HEADERS, preparePayExport} from '../pay/payExport.service.js';
import {findPayRuns} from '../pay/payRuns.repository.js';
import {presentRequest} from '../requests/presentRequest.js';
import {findRequests, REQUEST_ORDERS} from '../requests/requests.repository.js';
import {findEmailsById, findPunchPage} from './exports.repository.js';
import {iteratePeople} from './peopleTables.js';
import {createTable, getPhotoPath, OWNER_COLUMNS} from './table.js';

async function* iteratePunches(context) {
  for await (const person of iteratePeople(context)) {
    const loadPage = lastRow =>
      findPunchPage(context.database, person, lastRow);
    for await (const punch of iterateRows(loadPage)) {
      yield mergeObjects(punch, {person});
    }
  }
}

export function createPunchTable(context) {
  const {zone} = context;
  return createTable(iteratePunches(context), [
    ...OWNER_COLUMNS,
    ['Work date', 'workDate'],
    ['Kind', 'kind'],
    ['Time', punch => zone.formatInstant(punch.deviceTime)],
    ['Received at', punch => zone.formatInstant(punch.serverTime)],
    ['Site', 'siteName'],
    ['Latitude', 'lat'],
    ['Longitude', 'lng'],
    ['Accuracy in metres', 'accuracyM'],
    ['Outside site', 'outsideSite'],
    ['Mock location', 'isMocked'],
    ['Delayed', 'isDelayed'],
    ['Repeated', 'isDuplicate'],
    ['Note', 'note'],
    ['Photo', ({photoId}) => photoId && getPhotoPath(photoId)],
    ['Added by', 'addedByName'],
    ['Reason for adding', 'addedReason'],
    ['Voided by', 'voidedByName'],
    ['Reason for voiding', 'voidedReason'],
    ['ID', 'id'],
  ]);
}

async function findRequestPage(context, lastRequest) {
  const {database, actor, requestRegistry} = context;
  const requests = await findRequests(context, {
    statuses: SUBMITTED_STATUSES,
    types: requestRegistry.listValues('type'),
    order: REQUEST_ORDERS.earliestDateFirst,
    cursor: lastRequest,
    limit: EXPORT_PAGE_SIZE,
  });
  const emailsById = await findEmailsById(
    database,
    actor.companyId,
    requests.map(({employeeId}) => employeeId),
  );
  return requests.map(request =>
    mergeObjects(presentRequest(context, request), {
      status: request.status,
      person: {
        name: request.employeeName,
        email: emailsById.get(request.employeeId),
      },
      photoPaths: request.uploadIds.map(getPhotoPath).join(' '),
    }),
  );
}

export function createRequestTable(context) {
  const typeFields = new Set(
    context.requestRegistry.listValues('responseFields').flatMap(Object.keys),
  );
  return createTable(
    iterateRows(lastRequest => findRequestPage(context, lastRequest)),
    [
      ...OWNER_COLUMNS,
      ['Type', 'type'],
      ['Status', 'status'],
      ['Date', 'date'],
      ['Reason', 'reason'],
      ['Submitted at', 'submittedAt'],
      ['Approver', 'approverName'],
      ['Decided by', 'decidedByName'],
      ['Decided at', 'decidedAt'],
      ['Comment', 'comment'],
      ['Photos', 'photoPaths'],
      ['ID', 'id'],
      ...[...typeFields].map(field => [getFieldLabel(field), field]),
    ],
  );
}

async function* iteratePayCells(context) {
  const loadRuns = lastRun =>
    findPayRuns(context.database, context.actor.companyId, {
      cursor: lastRun && [lastRun.month],
      limit: EXPORT_PAGE_SIZE,
    });
  for await (const run of iterateRows(loadRuns)) {
    const {loadPage, getCells} = await preparePayExport(context, run.id);
    for await (const line of iterateRows(loadPage)) {
      yield [...getCells(line), run.status];
    }
  }
}

export function createPayLineTable(context) {
  return {
    headers: [...PAY_LINE_HEADERS, 'Run status'],
    rows: iteratePayCells(context),
  };
}

export function createAuditTable(context) {
  async function loadPage(lastEvent) {
    const cursor = lastEvent && [lastEvent.sequenceNumber];
    return (await listAuditEvents(context, {cursor, limit: EXPORT_PAGE_SIZE}))
      .items;
  }
  return createTable(iterateRows(loadPage), [
    ['Time', 'createdAt'],
    ['By', 'actorName'],
    ['Employee', 'employeeName'],
    ['Event', 'summary'],
    [
      'Changes',
      ({changes}) => changes.map(({description}) => description).join('; '),
    ],
  ]);
}
