import {
  describeFieldChange,
  formatEffectiveDate,
} from '@tallyday/domain/audit/auditText';
import {isSameValue} from '@tallyday/domain/audit/fieldChanges';
import {addDays} from '@tallyday/domain/common/dates';
import {
  formatDateWithYear,
  getInstantDate,
} from '@tallyday/domain/common/format';
import {resolveEffectiveDate} from '@tallyday/domain/terms/fieldTiming';
import {
  applyTermChanges,
  summarizeChanges,
} from '@tallyday/domain/terms/termChanges';
import {useWatch} from 'react-hook-form';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {formatIdentifier} from '../../utils/common/text';
import {parseDecimalFields} from '../../utils/forms/formValues';
import {
  describeLaterValues,
  listDatedValues,
} from '../../utils/terms/datedValues';
import {buildTermInput} from '../../utils/terms/termInput';
import {DateInput} from '../forms/DateInput';
import {LockedMonthBanner} from './LockedMonthBanner';

function describeEffect({terms, fieldChanges}, today, currency) {
  return fieldChanges.map(change => {
    const nextValue = listDatedValues(terms, [change.field]).find(
      ({effectiveDate, value}) =>
        effectiveDate > (change.effectiveDate ?? today) &&
        !isSameValue(value, change.newValue),
    );
    const endText = nextValue
      ? `, until ${formatDateWithYear(addDays(nextValue.effectiveDate, -1))}`
      : '';
    return describeFieldChange(change, currency) + endText;
  });
}

/**
 * The From row of a `useRecordForm`, for its `termFields[name]`. It shows the
 * default date while the field `name` is null, and below it what saving would
 * change. `addedDate` is the person's, if the record is one.
 */
export function EffectiveDateInput({
  form,
  name = 'effectiveDate',
  addedDate,
  fillBlankValues = values => values,
}) {
  const {company, settings} = useProfile();
  const {today} = useCompanyClock();
  const {record, termFields, decimalDigits, control} = form;
  const {values, errors} = parseDecimalFields(
    fillBlankValues(useWatch({control})),
    decimalDigits,
  );
  const fields = termFields[name];
  const effectiveDate = values[name];
  const changeContext = {
    effectiveDate,
    today,
    addedDate: addedDate ?? getInstantDate(company.createdAt),
    latestLockedMonth: settings.latestLockedMonth,
  };
  const input = buildTermInput({
    record,
    fields: fields.filter(field => !errors[field]),
    values,
    effectiveDate,
  });
  const effect = applyTermChanges(record.terms, input, changeContext);
  const {changedFields, startDate} = summarizeChanges(effect.fieldChanges);
  const hasChanges = changedFields.length > 0;
  const dateTexts = (hasChanges ? changedFields : [fields[0]]).map(field =>
    formatEffectiveDate(field, resolveEffectiveDate(field, changeContext)),
  );
  const hintLines = hasChanges
    ? describeEffect(effect, today, company)
    : describeLaterValues(record.terms, fields, today, company);
  return (
    <>
      <DateInput
        form={form}
        name={name}
        label="From"
        text={formatIdentifier([...new Set(dateTexts)].join(' and '))}
        hint={hintLines.join('\n') || 'When a change above takes effect.'}
        action={
          effectiveDate && {
            label: 'Use default',
            isDisabled: form.isSubmitting,
            onPress: () => form.setValues({[name]: null}),
          }
        }
      />
      <LockedMonthBanner date={effectiveDate && startDate} />
    </>
  );
}
