import {formatMoney} from '@tallyday/domain/common/format';
import {formatProration} from '@tallyday/domain/pay/payslipSections';

/**
 * The review points of a line, keyed by the API's `flag` filter. `countField` is
 * a property of the run's `review`; `getBadgeLabel` is falsy for an unflagged line.
 */
export const LINE_FLAGS = {
  noSalary: {
    title: 'No salary',
    icon: 'user-x',
    tone: 'warning',
    countField: 'noSalaryCount',
    explanation:
      'Open a line and tap the name to set a salary. Then run again.',
    getBadgeLabel: line => line.baseSalary === 0 && 'No salary',
  },
  prorated: {
    title: 'Part of the month',
    icon: 'pie-chart',
    tone: 'info',
    countField: 'proratedCount',
    explanation:
      'Pay is prorated by the work days employed. Check their joining and leaving dates.',
    getBadgeLabel: line => line.proration && formatProration(line.proration),
  },
  overCap: {
    title: 'Claims over the cap',
    icon: 'alert-triangle',
    tone: 'warning',
    countField: 'overCapCount',
    explanation:
      'The excess is never paid. To pay it, raise the monthly cap in Settings and run again.',
    getBadgeLabel: line =>
      line.claimsOverCap > 0 &&
      `${formatMoney(line.claimsOverCap, line)} over cap`,
  },
};
