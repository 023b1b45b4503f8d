import {nanoid} from '@reduxjs/toolkit';
import {isSameValue} from '@tallyday/domain/audit/fieldChanges';
import {useState} from 'react';
import {buildTermInput} from '../../utils/terms/termInput';
import {useValidatedForm} from './useValidatedForm';

/** Returns one request body for each date that the changes apply from. */
function listChangeBodies({record, termFields, values, formValues}) {
  const datedFields = Object.values(termFields).flat();
  const undatedChanges = Object.entries(values).filter(
    ([name, value]) =>
      !datedFields.includes(name) && !isSameValue(value, record[name]),
  );
  const bodiesByDate = new Map();
  for (const [name, fields] of Object.entries(termFields)) {
    const effectiveDate = formValues[name];
    const input = buildTermInput({record, fields, values, effectiveDate});
    if (Object.keys(input).length > 0) {
      bodiesByDate.set(effectiveDate, {
        ...bodiesByDate.get(effectiveDate),
        ...input,
      });
    }
  }
  const [firstBody, ...otherBodies] = bodiesByDate.values();
  return [
    {...Object.fromEntries(undatedChanges), ...firstBody},
    ...otherBodies,
  ];
}

/**
 * A `useValidatedForm` whose screen closes with a toast once saved. With a
 * stored `record`, `onSubmit` receives only the changed fields, so a stale
 * record cannot overwrite a concurrent edit. Without one, it also receives an
 * `idempotencyKey`, so a retry adds nothing twice.
 *
 * `termFields` maps the name of each `EffectiveDateInput` to the fields that it
 * dates, and `decimalDigits` lets it read those that are typed as text.
 */
export function useRecordForm({
  record: currentRecord,
  termFields = {},
  decimalDigits = {},
  defaultValues,
  schema,
  onSubmit,
  getSuccessMessage,
}) {
  // A refetched record would differ from the inputs in fields nobody edited.
  const [record] = useState(currentRecord);
  const [idempotencyKey] = useState(() => nanoid());

  async function saveValues(values) {
    const bodies = record
      ? listChangeBodies({
          record,
          termFields,
          values,
          formValues: form.getValues(),
        })
      : [{...values, idempotencyKey}];
    let result;
    for (const body of bodies) {
      result = await onSubmit(body);
    }
    return result;
  }

  const form = useValidatedForm({
    defaultValues: {
      ...Object.fromEntries(Object.keys(termFields).map(name => [name, null])),
      ...defaultValues,
    },
    schema,
    onSubmit: saveValues,
    onSuccess: result => form.closeScreen(getSuccessMessage(result)),
  });
  return {...form, record, termFields, decimalDigits};
}
