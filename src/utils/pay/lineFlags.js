import {formatMoney} from '@tallyday/domain/common/format';
import {formatProration} from '@tallyday/domain/pay/payslipSections';
import {formatSignedMoney} from './payText';

/** How each of the domain's `REVIEW_FLAGS` is shown. */
export const LINE_FLAGS = {
  noSalary: {
    title: 'No salary',
    icon: 'user-x',
    tone: 'warning',
    explanation:
      'Open a line and tap the name to set a salary. Then run again.',
    getBadgeLabel: () => 'No salary',
  },
  prorated: {
    title: 'Part of the month',
    icon: 'pie-chart',
    tone: 'info',
    explanation:
      'Pay is prorated by the work days employed. Check their joining and leaving dates.',
    getBadgeLabel: line => formatProration(line.proration),
  },
  overCap: {
    title: 'Claims over the cap',
    icon: 'alert-triangle',
    tone: 'warning',
    explanation:
      'The excess is not paid. To pay it, raise the monthly cap in Settings and run again.',
    getBadgeLabel: line => `${formatMoney(line.claimsOverCap, line)} over cap`,
  },
  corrected: {
    title: 'Corrections',
    icon: 'rotate-ccw',
    tone: 'info',
    explanation:
      'Something behind a locked month has changed. Open a line to see what, and who changed it.',
    getBadgeLabel: line =>
      `${formatSignedMoney(line.corrections, line)} correction`,
  },
  shortfall: {
    title: 'Shortfalls',
    icon: 'trending-down',
    tone: 'warning',
    explanation:
      'What pay cannot cover moves to the next run. A leaver owes it.',
    getBadgeLabel: line =>
      `${formatMoney(line.shortfall, line)} ${line.isShortfallOwed ? 'owed' : 'short'}`,
  },
};
