import {NotFoundError} from '../../lib/errors.js';
import {buildPage} from '../../lib/pagination.js';
import {canViewPayslip} from '../access/policy.js';
import {
  findPayLine,
  findPayLines,
  findPayslips,
} from './payLines.repository.js';
import {presentPayLine} from './pay.schemas.js';
import {requirePayRun} from './payRuns.service.js';

export function getLineSortKeys(line) {
  return [line.employeeName, line.id];
}

export async function listPayLines({database, actor, zone}, payRunId, query) {
  await requirePayRun(database, actor.companyId, payRunId);
  const lines = await findPayLines(database, actor.companyId, payRunId, {
    ...query,
    rowCount: query.limit + 1,
  });
  return buildPage(lines, query.limit, getLineSortKeys, line =>
    presentPayLine(line, zone),
  );
}

export async function getPayLine({database, actor, zone}, payRunId, lineId) {
  const line = await findPayLine(database, actor.companyId, lineId);
  if (line?.payRunId !== payRunId) {
    throw new NotFoundError();
  }
  return presentPayLine(line, zone);
}

export async function listPayslips({database, actor, zone}, query) {
  return buildPage(
    await findPayslips(database, actor.companyId, actor.id, query),
    query.limit,
    line => [line.month],
    line => presentPayLine(line, zone),
  );
}

export async function getPayslip({database, actor, zone}, lineId) {
  const line = await findPayLine(database, actor.companyId, lineId);
  if (!line || !canViewPayslip(actor, line)) {
    throw new NotFoundError();
  }
  return presentPayLine(line, zone);
}
