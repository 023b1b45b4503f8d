import {formatProration} from '@tallyday/domain/pay/payslipSections';
import Big from 'big.js';
import {EXPORT_PAGE_SIZE} from '../../lib/csv.js';
import {ConflictError} from '../../lib/errors.js';
import {findPayLines} from './payLines.repository.js';
import {getLineSortKeys} from './payLines.service.js';
import {requirePayRun} from './payRuns.service.js';

const createAmountGetter = field => line =>
  Big(line[field]).toFixed(line.currencyDigits);

const CELL_GETTERS = {
  Month: line => line.month,
  Employee: line => line.employeeName,
  'E-mail': line => line.employeeEmail,
  Currency: line => line.currency,
  'Base pay': createAmountGetter('base'),
  Allowances: createAmountGetter('allowances'),
  Overtime: createAmountGetter('overtimePay'),
  Claims: createAmountGetter('claims'),
  Mileage: createAmountGetter('mileage'),
  'Unpaid leave deduction': createAmountGetter('unpaidLeaveDeduction'),
  'Net pay': createAmountGetter('net'),
  'Claims over cap': createAmountGetter('claimsOverCap'),
  Prorated: line => line.proration && formatProration(line.proration),
};

/** Returns the options of `sendCsv` for a run. */
export async function preparePayExport({database, actor}, payRunId) {
  const {companyId} = actor;
  const run = await requirePayRun(database, companyId, payRunId);

  // A rerun between two pages would mix two drafts in one file, so it aborts
  // the download.
  async function loadPage(lastLine) {
    const lines = await findPayLines(database, companyId, payRunId, {
      cursor: lastLine && getLineSortKeys(lastLine),
      rowCount: EXPORT_PAGE_SIZE,
      includeItems: false,
    });
    const {version} = await requirePayRun(database, companyId, payRunId);
    if (version !== run.version) {
      throw new ConflictError(
        'pay_run_stale',
        'This month was run again during the export. Export it again.',
      );
    }
    return lines;
  }

  return {
    fileName: `pay-run-${run.month}-${run.status}.csv`,
    headers: Object.keys(CELL_GETTERS),
    loadPage,
    getCells: line => Object.values(CELL_GETTERS).map(getCell => getCell(line)),
  };
}
