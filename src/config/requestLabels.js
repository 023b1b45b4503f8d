import {formatIdentifier} from '../utils/common/text';

/** `waiting` and `refused` describe a request that is still in the outbox. */
export const REQUEST_STATUS_LABELS = {
  waiting: {label: 'Waiting to send', tone: 'neutral'},
  refused: {label: 'Not sent', tone: 'danger'},
  draft: {label: 'Draft', tone: 'neutral'},
  pending: {label: 'Pending', tone: 'warning'},
  approved: {label: 'Approved', tone: 'success'},
  rejected: {label: 'Rejected', tone: 'danger'},
  withdrawn: {label: 'Withdrawn', tone: 'neutral'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
  shortened: {label: 'Shortened', tone: 'success'},
  paid: {label: 'Paid', tone: 'info'},
};

/** Returns `{label, tone}`, also for a `status` that only a newer server knows. */
export function describeRequestStatus(status) {
  return (
    REQUEST_STATUS_LABELS[status] ?? {
      label: formatIdentifier(status),
      tone: 'neutral',
    }
  );
}
