/** The request types in the order that the app offers them. */
export const REQUEST_TYPE_DETAILS = {
  mileage: {
    label: 'Mileage',
    noun: 'Trip',
    icon: 'navigation',
    description: 'A trip in your own vehicle',
    formRouteName: 'MileageForm',
  },
  leave: {
    label: 'Leave',
    noun: 'Leave request',
    icon: 'sun',
    description: 'A half day or days off',
    formRouteName: 'LeaveForm',
  },
  claim: {
    label: 'Claim',
    noun: 'Claim',
    icon: 'file-text',
    description: 'An expense, with its receipts',
    formRouteName: 'ClaimForm',
  },
  overtime: {
    label: 'Overtime',
    noun: 'Overtime',
    icon: 'clock',
    description: 'Extra hours that you worked',
    formRouteName: 'OvertimeForm',
  },
};

/** `waiting` and `refused` describe a request that is still in the outbox. */
export const REQUEST_STATUS_LABELS = {
  waiting: {label: 'Waiting to send', tone: 'neutral'},
  refused: {label: 'Not sent', tone: 'danger'},
  draft: {label: 'Draft', tone: 'neutral'},
  pending: {label: 'Pending', tone: 'warning'},
  approved: {label: 'Approved', tone: 'success'},
  rejected: {label: 'Rejected', tone: 'danger'},
  withdrawn: {label: 'Withdrawn', tone: 'neutral'},
  paid: {label: 'Paid', tone: 'info'},
};
