import {sumDecimals} from '@tallyday/domain/common/decimal';
import {joinDetails} from '../common/text';
import {
  getRequestDescriptor,
  REQUEST_DESCRIPTORS,
} from '../requests/requestDescriptors';

/** Maps each employee id to their requests, in order of each person's oldest. */
export function groupByEmployee(requests) {
  const groups = new Map();
  for (const request of requests) {
    if (!groups.has(request.employeeId)) {
      groups.set(request.employeeId, []);
    }
    groups.get(request.employeeId).push(request);
  }
  return groups;
}

/** "RM 63.90 · 2 days of leave · 2 h of overtime". */
export function describeTotals(requests, company) {
  const approvalTotals = new Set(
    REQUEST_DESCRIPTORS.flatMap(({approvalTotal}) => approvalTotal ?? []),
  );
  return joinDetails(
    ...[...approvalTotals].map(approvalTotal => {
      const total = sumDecimals(
        requests
          .filter(
            ({type}) =>
              getRequestDescriptor(type).approvalTotal === approvalTotal,
          )
          .map(request => request[approvalTotal.field]),
      );
      return total > 0 && approvalTotal.formatTotal(total, company);
    }),
  );
}
