/** Each `kind` of `GET /timesheet/exceptions`. `listResolutions(exception)` returns HR's options. */
export const EXCEPTION_KINDS = {
  absence: {
    title: 'Absences',
    icon: 'user-x',
    tone: 'danger',
    explanation:
      'An absence does not reduce pay. To deduct one, record it as unpaid leave.',
    listResolutions: ({employeeId, date}) => [
      {
        icon: 'sun',
        label: 'Record as leave',
        subtitle: 'Paid or unpaid',
        route: ['LeaveOnBehalf', {employeeId, date}],
      },
    ],
  },
  missingPunch: {
    title: 'Missing punches',
    icon: 'clock',
    tone: 'warning',
    explanation:
      'Time without both its clock-in and its clock-out is not counted.',
  },
  workedLeave: {
    title: 'Days worked during leave',
    icon: 'sun',
    tone: 'info',
    explanation:
      'These days have punches, and still count as leave unless it is cancelled.',
    // Each half of a date can belong to its own request.
    listResolutions: ({leaveRequestIds, date}) =>
      leaveRequestIds.map((id, index) => ({
        icon: 'corner-up-left',
        label:
          leaveRequestIds.length > 1
            ? `Return the ${index === 0 ? 'first' : 'second'} half`
            : 'Return the leave day',
        subtitle: 'Cancels the leave of this date only',
        route: ['Cancellation', {id, date}],
      })),
  },
};
