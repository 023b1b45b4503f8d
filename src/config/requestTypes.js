/** The request types in the order that the app offers them. */
export const REQUEST_TYPES = {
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
