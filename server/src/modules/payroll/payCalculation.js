import {createHash} from 'node:crypto';
import {filterItemsByType} from '@tallyday/domain/pay/payItems';
import {
  calculatePayLine,
  exceedsMoneyLimit,
} from '@tallyday/domain/pay/payLine';
import {MONEY_LIMIT} from '@tallyday/domain/money';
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

function summarizeRun(company, serializedLines, netTotal) {
  const {name: companyName, currency, currencySymbol, currencyDigits} = company;
  const summary = {
    companyName,
    currency,
    currencySymbol,
    currencyDigits,
    employeeCount: serializedLines.length,
    netTotal,
  };
  const hash = createHash('sha256').update(JSON.stringify(summary));
  serializedLines.forEach(line => hash.update(line));
  return {...summary, contentHash: hash.digest()};
}

/**
 * Calculates `month` from current data and writes nothing. Returns the run's
 * `summary`, its `serializedLines`, and the `leaveRequestIds` that it read,
 * whether or not it deducted them.
 */
export async function calculatePayRun(transaction, companyId, month) {
  const period = createPayPeriod(month);
  const company = await findCompany(transaction, companyId);
  const employees = await findPayInputs(
    transaction,
    companyId,
    period.dates.at(-1),
  );
  const serializedLines = [];
  const leaveRequestIds = new Set();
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
    serializedLines.push(
      JSON.stringify({
        employeeId: employee.id,
        employeeName: employee.name,
        employeeEmail: employee.email,
        ...line,
      }),
    );
  }
  if (netTotal.gte(MONEY_LIMIT)) {
    throw createLimitError("This month's total");
  }
  return {
    summary: summarizeRun(company, serializedLines, netTotal.toNumber()),
    serializedLines,
    leaveRequestIds: [...leaveRequestIds],
  };
}
