import {sumField} from '@tallyday/domain/common/decimal';
import {filterItemsByType} from '@tallyday/domain/pay/payItems';
import {formatProration} from '@tallyday/domain/pay/payslipSections';
import Big from 'big.js';
import {EXPORT_PAGE_SIZE} from '../../lib/csv.js';
import {ConflictError} from '../../lib/errors.js';
import {findPayLines} from './payLines.repository.js';
import {getLineSortKeys} from './payLines.service.js';
import {requirePayRun} from './payRuns.service.js';

const formatAmount = (amount, line) => Big(amount).toFixed(line.currencyDigits);

// A negative amount stays a number, because text that starts with a minus is escaped as a formula.
const createAmountGetter = field => line =>
  line[field] < 0 ? line[field] : formatAmount(line[field], line);

const createQuantityGetter = (type, field) => line =>
  sumField(filterItemsByType(line.items, type), field);

const createReasonGetter = field => line =>
  line[field]
    .map(
      ({description, amount}) =>
        `${description} (${formatAmount(amount, line)})`,
    )
    .join('; ');

const createShortfallGetter = isOwed => line =>
  formatAmount(line.isShortfallOwed === isOwed ? line.shortfall : 0, line);

// New columns go last, so that a spreadsheet which reads by position keeps working.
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
  'Staff number': line => line.staffNumber,
  'Overtime hours': createQuantityGetter('overtime', 'hours'),
  'Unpaid days': createQuantityGetter('leave', 'days'),
  Corrections: createAmountGetter('corrections'),
  'Correction reasons': createReasonGetter('correctionItems'),
  Adjustments: createAmountGetter('adjustments'),
  'Adjustment reasons': createReasonGetter('adjustmentItems'),
  'Shortfall from last month': createAmountGetter('previousShortfall'),
  'Shortfall to next month': createShortfallGetter(false),
  'Owed by leaver': createShortfallGetter(true),
};

export const PAY_LINE_HEADERS = Object.keys(CELL_GETTERS);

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
    headers: PAY_LINE_HEADERS,
    loadPage,
    getCells: line => Object.values(CELL_GETTERS).map(getCell => getCell(line)),
  };
}
