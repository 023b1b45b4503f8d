import {
  describeFieldValue,
  formatEffectiveDate,
} from '@tallyday/domain/audit/auditText';
import {listDatedEntries} from '@tallyday/domain/terms/history';

/** Lists the values of `terms` that start on a date, as `{field, effectiveDate, value}`, oldest first. */
export function listDatedValues(terms, fields = Object.keys(terms)) {
  return fields
    .flatMap(field =>
      listDatedEntries(terms[field]).map(entry => ({field, ...entry})),
    )
    .sort((left, right) =>
      left.effectiveDate.localeCompare(right.effectiveDate),
    );
}

/** Returns a line for each value of `fields` that starts after `date`. */
export function describeLaterValues(terms, fields, date, currency) {
  return listDatedValues(terms, fields)
    .filter(({effectiveDate}) => effectiveDate > date)
    .map(
      ({field, effectiveDate, value}) =>
        `${describeFieldValue(field, value, currency)} from ${formatEffectiveDate(field, effectiveDate)}`,
    );
}

// A subject is `{path, terms}`: the API path of a record and its terms, with a `name` if it is a list entry.

export function listPersonSubjects({id, terms}) {
  return [{path: `/admin/people/${id}`, terms}];
}

export function listCompanySubjects({settings, leaveTypes}) {
  return [
    {path: '/admin/settings', terms: settings.terms},
    ...leaveTypes.map(({id, name, terms}) => ({
      path: `/admin/leave-types/${id}`,
      name,
      terms,
    })),
  ];
}
