import {splitIntoBatches} from '@tallyday/domain/common/collections';
import {addMonths} from '@tallyday/domain/common/dates';
import {
  buildCorrection,
  listReversedIds,
  recalculateLockedLine,
} from '@tallyday/domain/pay/corrections';
import {calculatePayLine} from '@tallyday/domain/pay/payLine';
import {createPayPeriod} from '@tallyday/domain/pay/proration';
import {getFirstUnlockedDate} from '@tallyday/domain/terms/fieldTiming';
import {EARLIEST_DATE} from '@tallyday/domain/terms/history';
import {yieldToCalls} from '../../lib/bulkWork.js';
import {
  findCorrectionInputs,
  findHolidayDates,
  findPayInputs,
} from './payInputs.repository.js';

// Bounds the memory of a run, and the time for which it blocks the event loop.
const BATCH_SIZE = 25;

/** Returns, by employee id, `{correction, items, reversedIds}` for each locked line whose inputs changed. */
async function recalculateChangedLines(
  transaction,
  context,
  runInput,
  employees,
) {
  const employeesById = new Map(employees.map(row => [row.id, row]));
  const lines = employees.flatMap(({id, changedMonths}) =>
    changedMonths.map(month => ({employeeId: id, month})),
  );
  const results = new Map(employees.map(({id}) => [id, []]));
  for (const batch of splitIntoBatches(lines, BATCH_SIZE)) {
    for (const row of await findCorrectionInputs(transaction, context, batch)) {
      const line = recalculateLockedLine({
        ...runInput,
        ...row,
        employee: employeesById.get(row.employeeId),
        period: createPayPeriod(row.month),
      });
      results.get(row.employeeId).push({
        correction: buildCorrection(row, line, runInput.period.month),
        items: line.items,
        reversedIds: listReversedIds(row.sources, line),
      });
    }
  }
  return results;
}

function calculateEmployeePay(runInput, employee, recalculations = []) {
  const {sources, earlierClaimsByMonth, adjustments, previousShortfall} =
    employee;
  const line = calculatePayLine({
    ...runInput,
    employee,
    sources,
    earlierClaimsByMonth,
    adjustments,
    previousShortfall,
    correctionItems: recalculations.flatMap(({correction}) => correction ?? []),
  });
  return {
    line: line && {
      employeeId: employee.id,
      employeeName: employee.name,
      employeeEmail: employee.email,
      staffNumber: employee.staffNumber,
      ...line,
    },
    items: [line, ...recalculations].flatMap(result => result?.items ?? []),
    reversedIds: recalculations.flatMap(({reversedIds}) => reversedIds),
  };
}

/**
 * Calculates `month` from current data under the company's lock, and writes
 * nothing. Yields `{lines, items, reversedIds, alwaysTakenIds}` for each batch of
 * employees. `items` and `reversedIds` cover the locked lines that it recalculated,
 * and `alwaysTakenIds` are the requests that a lock takes even without an item.
 * The optional `employeeId` and `firstSourceDate` limit the calculation.
 */
export async function* iteratePayBatches(
  transaction,
  context,
  {
    company,
    month,
    latestLockedMonth,
    employeeId,
    firstSourceDate = EARLIEST_DATE,
  },
) {
  const holidayDates = await findHolidayDates(transaction, company.id);
  const period = createPayPeriod(month);
  const runInput = {period, company, holidayDates};
  const previousMonth = addMonths(month, -1);
  let employees = [];
  do {
    employees = await findPayInputs(transaction, context, {
      period,
      previousMonth,
      startDate: getFirstUnlockedDate(latestLockedMonth),
      employeeId,
      lastId: employees.at(-1)?.id,
      rowCount: BATCH_SIZE,
    });
    // Only the run that follows the latest lock pays corrections.
    const recalculations = await recalculateChangedLines(
      transaction,
      context,
      runInput,
      previousMonth === latestLockedMonth ? employees : [],
    );
    await yieldToCalls();
    const results = employees.map(employee =>
      calculateEmployeePay(
        runInput,
        {
          ...employee,
          sources: employee.sources.filter(({date}) => date >= firstSourceDate),
        },
        recalculations.get(employee.id),
      ),
    );
    yield {
      lines: results.flatMap(({line}) => line ?? []),
      alwaysTakenIds: employees.flatMap(employee => employee.alwaysTakenIds),
      items: results.flatMap(({items}) => items),
      reversedIds: results.flatMap(({reversedIds}) => reversedIds),
    };
  } while (employees.length === BATCH_SIZE);
}

/**
 * Returns one employee's lines for the unlocked `months`, in order, and writes
 * nothing. Each takes the sources up to its end that the previous one did not.
 */
export async function previewEmployeeLines(
  transaction,
  context,
  {months, ...options},
) {
  const lines = [];
  for (const [index, month] of months.entries()) {
    const firstSourceDate = index === 0 ? EARLIEST_DATE : `${month}-01`;
    for await (const batch of iteratePayBatches(transaction, context, {
      ...options,
      month,
      firstSourceDate,
    })) {
      lines.push(...batch.lines);
    }
  }
  return lines;
}
