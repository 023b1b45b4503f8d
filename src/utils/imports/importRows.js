import {
  formatCount,
  formatDateWithYear,
  formatMoney,
} from '@tallyday/domain/common/format';
import {joinDetails} from '../common/text';

export const formatPeopleCount = count =>
  formatCount(count, 'person', 'people');

/** Returns the `rows` of a preview by their action, apart from the `invalid` ones. */
export function groupImportRows(rows) {
  const groups = {invalid: [], update: [], create: [], unchanged: []};
  for (const row of rows) {
    groups[row.errors.length > 0 ? 'invalid' : row.action].push({
      ...row,
      id: String(row.rowNumber),
    });
  }
  return groups;
}

export function describeNewPerson(person, company, today) {
  const {baseSalary, monthlyAllowances, supervisorName} = person;
  return joinDetails(
    `${person.joinDate > today ? 'Starts' : 'Joined'} ${formatDateWithYear(person.joinDate)}`,
    baseSalary > 0 && formatMoney(baseSalary, company),
    monthlyAllowances > 0 &&
      `${formatMoney(monthlyAllowances, company)} allowances`,
    supervisorName && `Reports to ${supervisorName}`,
    ...person.leaveDays.map(
      ({name, available}) => `${name}: ${formatCount(available, 'day')}`,
    ),
  );
}

export function describeOmissions({ignoredColumns, ignoredSheets}) {
  const names = [
    ...ignoredColumns,
    ...ignoredSheets.map(name => `the sheet “${name}”`),
  ];
  return names.length > 0 ? `Not imported: ${names.join(', ')}. ` : '';
}
