import {isSameValue} from '@tallyday/domain/audit/fieldChanges';
import {getFieldTiming} from '@tallyday/domain/terms/fieldTiming';
import {getTerms} from '@tallyday/domain/terms/terms';

/**
 * Returns what a form sends for the term `fields` of `record` that share a From
 * row: the edited ones of `values`, and `effectiveDate` unless that is null. A
 * date with no edited value moves the values shown to that date.
 */
export function buildTermInput({record, fields, values, effectiveDate}) {
  const listDifferences = storedValues =>
    fields.filter(field => !isSameValue(values[field], storedValues[field]));
  const candidates = effectiveDate
    ? [
        listDifferences(record),
        listDifferences(getTerms(record.terms, effectiveDate)),
        // Requests that were already submitted may have another value.
        fields.filter(field => getFieldTiming(field) === 'submission'),
      ]
    : [listDifferences(record)];
  const sentFields = candidates.find(candidate => candidate.length > 0);
  return sentFields
    ? {
        ...Object.fromEntries(sentFields.map(field => [field, values[field]])),
        ...(effectiveDate && {effectiveDate}),
      }
    : {};
}
