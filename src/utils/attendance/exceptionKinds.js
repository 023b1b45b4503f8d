/** Each `kind` of `GET /timesheet/exceptions`. */
export const EXCEPTION_KINDS = {
  absence: {
    title: 'Absences',
    icon: 'user-x',
    tone: 'danger',
    explanation:
      'An absence does not reduce pay. To deduct one, record it as unpaid leave.',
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
  },
};
