import {getTerms} from '@tallyday/domain/terms/terms';
import {DATED_TERMS} from './datedTerms';

test('a cached person gains one period, and terms that cover every date', () => {
  const values = {
    baseSalary: 3000,
    monthlyAllowances: 0,
    workStart: '08:00',
    workEnd: null,
    workDays: null,
  };
  const person = DATED_TERMS.getPerson({
    ...values,
    joinDate: '2026-01-05',
    terminationDate: null,
  });
  expect(getTerms(person.terms, '2020-01-01')).toEqual(values);
  expect(person.employmentPeriods).toEqual([
    {startDate: '2026-01-05', endDate: null},
  ]);
});
