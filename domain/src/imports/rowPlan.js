import {parseFields} from '../common/validation.js';
import {createPersonChangesSchema, PAY_TERM_FIELDS} from '../people/person.js';
import {
  buildPersonAddition,
  buildPersonChange,
} from '../people/personChanges.js';
import {getTerm} from '../terms/terms.js';
import {getCellText} from './cellText.js';
import {PERSON_HEADINGS} from './peopleFile.js';

/** Converts `fields`, messages by field or null, to a row's errors. */
export function listRowErrors(fields) {
  return Object.entries(fields ?? {}).map(([name, message]) => {
    const field = name === 'supervisorId' ? 'supervisor' : name;
    const heading = PERSON_HEADINGS[field];
    return {field, message: heading ? `${heading}: ${message}` : message};
  });
}

function listMissingErrors({previous, values, errors}) {
  return (previous ? [] : ['name', 'email'])
    .filter(
      field => !values[field] && !errors.some(item => item.field === field),
    )
    .map(field => ({
      field,
      message: `The ${PERSON_HEADINGS[field].toLowerCase()} is missing.`,
    }));
}

// Like the form, an import sends only what differs from the person as shown:
// today's salary would otherwise replace a raise after a locked month.
function omitStoredValues({previous, values}, today) {
  const isStored = ([field, value]) =>
    PAY_TERM_FIELDS.includes(field)
      ? value === getTerm(previous.terms, field, today)
      : value === getCellText(previous[field]);
  return previous
    ? Object.fromEntries(Object.entries(values).filter(pair => !isStored(pair)))
    : values;
}

/**
 * Adds to one of the `matchedRows` of `directory` its person `change`, made of
 * its valid values, its `supervisor` and its further `errors`. `context` is that of
 * `buildPersonAddition` and `buildPersonChange`, with `currencyDigits`.
 */
export function planPeopleRow(row, directory, context) {
  const {id, previous, values} = row;
  const {supervisor, error} = values.supervisor
    ? directory.findSupervisor(values.supervisor)
    : {};
  const {value, fields} = parseFields(
    createPersonChangesSchema(context.currencyDigits),
    omitStoredValues(row, context.today),
  );
  const input = {...value, supervisorId: supervisor?.id};
  const {errors: changeErrors, ...change} = previous
    ? buildPersonChange(previous, input, context)
    : buildPersonAddition(input, {...context, id});
  return {
    ...row,
    change,
    supervisor,
    errors: [
      ...row.errors,
      ...listMissingErrors(row),
      ...directory.listDuplicateErrors(row),
      ...(error ? [{field: 'supervisor', message: error}] : []),
      ...listRowErrors({...fields, ...changeErrors}),
    ],
  };
}
