// Version 1.0.0 cached only the current values, which stand in for their histories.
import {createTerms} from '@tallyday/domain/terms/terms';

const SCHEDULE_FIELDS = ['workStart', 'workEnd', 'workDays'];
const PERSON_FIELDS = ['baseSalary', 'monthlyAllowances', ...SCHEDULE_FIELDS];
const SETTINGS_FIELDS = [
  ...SCHEDULE_FIELDS,
  'breakMinutes',
  'graceMinutes',
  'otMultiplierWeekday',
  'otMultiplierRestDay',
  'otMultiplierHoliday',
  'monthlyWorkDays',
  'monthlyClaimCap',
];

function addTerms(record, fields) {
  const values = fields.map(field => [field, record[field]]);
  return {...record, terms: createTerms(Object.fromEntries(values))};
}

function addEmployment(person) {
  return {
    ...person,
    staffNumber: null,
    employmentPeriods: [
      {startDate: person.joinDate, endDate: person.terminationDate},
    ],
  };
}

export const DATED_TERMS = {
  getProfile: ({leaveTypes = [], ...profile}) => ({
    ...profile,
    employee: addEmployment(profile.employee),
    settings: {
      ...addTerms(profile.settings, SETTINGS_FIELDS),
      latestLockedMonth: null,
    },
    leaveTypes: leaveTypes.map(leaveType =>
      addTerms(leaveType, ['yearlyDays', 'isPaid']),
    ),
  }),
  getPerson: person => ({
    ...addTerms(addEmployment(person), PERSON_FIELDS),
    addedDate: person.joinDate,
    successorId: null,
    successorName: null,
  }),
};
