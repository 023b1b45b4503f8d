import {createHash} from 'node:crypto';
import {filterItemsByType} from '@tallyday/domain/pay/payItems';
import {
  calculatePayLine,
  exceedsMoneyLimit,
} from '@tallyday/domain/pay/payLine';
import {MONEY_LIMIT} from '@tallyday/domain/common/money';
import {createPayPeriod} from '@tallyday/domain/pay/proration';
import Big from 'big.js';
import {ValidationError} from '../../lib/errors.js';
import {findCompany} from '../settings/company.repository.js';
import {findPayInputs} from './paySources.repository.js';

function createLimitError(subject) {
  return new ValidationError({
    month: `${subject} is too large to save. Check the salaries, allowances and approved requests.`,
  });
}

/**
 * Calculates `month` from current data and writes nothing. `onLine` receives the
 * JSON text of each line. Returns the run's `summary` and the `leaveRequestIds`
 * that it read, whether or not it deducted them.
 */
export async function calculatePayRun(transaction, context, month, onLine) {
  const period = createPayPeriod(month);
  const company = await findCompany(transaction, context.actor.companyId);
  const employees = await findPayInputs(
    transaction,
    context,
    period.dates.at(-1),
  );
  const companyFields = {
    companyName: company.name,
    currency: company.currency,
    currencySymbol: company.currencySymbol,
    currencyDigits: company.currencyDigits,
  };
  const hash = createHash('sha256').update(JSON.stringify(companyFields));
  const leaveRequestIds = new Set();
  let employeeCount = 0;
  let netTotal = Big(0);
  for (const employee of employees) {
    const sources = JSON.parse(employee.sourcesJson);
    filterItemsByType(sources, 'leave').forEach(source =>
      leaveRequestIds.add(source.requestId),
    );
    const line = calculatePayLine({
      period,
      company,
      employee,
      sources,
      paidClaimsByMonth: employee.paidClaimsByMonth,
    });
    if (!line) {
      continue;
    }
    if (exceedsMoneyLimit(line)) {
      throw createLimitError(`The pay of ${employee.name}`);
    }
    netTotal = netTotal.plus(line.net);
    employeeCount += 1;
    const lineJson = JSON.stringify({
      employeeId: employee.id,
      employeeName: employee.name,
      employeeEmail: employee.email,
      ...line,
    });
    hash.update(lineJson);
    onLine?.(lineJson);
  }
  if (netTotal.gte(MONEY_LIMIT)) {
    throw createLimitError("This month's total");
  }
  return {
    summary: {
      ...companyFields,
      employeeCount,
      netTotal: netTotal.toNumber(),
      contentHash: hash.digest(),
    },
    leaveRequestIds: [...leaveRequestIds],
  };
}
