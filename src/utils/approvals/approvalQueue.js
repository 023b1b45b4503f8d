import {sumDecimals} from '@tallyday/domain/common/decimal';
import {formatCount, formatMoney} from '@tallyday/domain/common/format';
import {formatDistance} from '@tallyday/domain/mileage/distance';
import {joinDetails} from '../common/text';
import {
  getRequestDescriptor,
  REQUEST_DESCRIPTORS,
} from '../requests/requestDescriptors';

/** Returns `groups` with only the items that match `predicate`, and without empty groups. */
export function filterGroupItems(groups, predicate) {
  return groups
    .map(group => ({...group, items: group.items.filter(predicate)}))
    .filter(({items}) => items.length > 0);
}

export function listGroupItems(groups) {
  return groups.flatMap(({items}) => items);
}

function sumItems(items, field) {
  return sumDecimals(items.map(item => item[field] ?? 0));
}

/** Returns the `details` and the `amountText`, if any, of one person's `items`. */
export function summarizeItems(items, company) {
  const amount = sumItems(items, 'amount');
  const warningCount = items.filter(({hasWarnings}) => hasWarnings).length;
  return {
    details: joinDetails(
      formatCount(items.length, 'request'),
      items.every(({distance}) => distance > 0) &&
        formatDistance(sumItems(items, 'distance'), company.distanceUnit),
      warningCount > 0 && formatCount(warningCount, 'warning'),
    ),
    amountText: amount > 0 ? formatMoney(amount, company) : null,
  };
}

/** "RM 63.90 · 2 days of leave · 2 h of overtime". */
export function describeTotals(items, company) {
  const approvalTotals = new Set(
    REQUEST_DESCRIPTORS.flatMap(({approvalTotal}) => approvalTotal ?? []),
  );
  return joinDetails(
    ...[...approvalTotals].map(approvalTotal => {
      const total = sumItems(
        items.filter(
          ({type}) =>
            getRequestDescriptor(type).approvalTotal === approvalTotal,
        ),
        approvalTotal.field,
      );
      return total > 0 && approvalTotal.formatTotal(total, company);
    }),
  );
}
