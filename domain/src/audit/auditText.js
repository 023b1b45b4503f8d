import {getMonth, getYear} from '../common/dates.js';
import {formatDateWithYear, formatMonth} from '../common/format.js';
import {getFieldTiming} from '../terms/fieldTiming.js';
import {EARLIEST_DATE} from '../terms/history.js';
import {describePeriodsChange} from './employmentText.js';
import {formatFieldValue, getFieldLabel} from './fieldLabels.js';

/** Completes "from …" for a result of `resolveEffectiveDate`. */
export function formatEffectiveDate(field, effectiveDate) {
  if (effectiveDate === null) {
    return 'now, for new requests';
  }
  if (effectiveDate === EARLIEST_DATE) {
    return 'the beginning';
  }
  const timing = getFieldTiming(field);
  if (timing === 'wholeYear') {
    return String(getYear(effectiveDate));
  }
  return timing === 'wholeMonth'
    ? formatMonth(getMonth(effectiveDate))
    : formatDateWithYear(effectiveDate);
}

/** "Base salary: RM 3,000.00 → RM 3,300.00 from 1 Jun 2026". */
export function describeFieldChange(change, formatOptions) {
  const {field, effectiveDate, isRemoval} = change;
  if (field === 'employmentPeriods') {
    return describePeriodsChange(change);
  }
  const [oldText, newText] = [change.oldValue, change.newValue].map(value =>
    formatFieldValue(field, value, formatOptions),
  );
  const dateText =
    effectiveDate === undefined
      ? ''
      : ` from ${formatEffectiveDate(field, effectiveDate)}`;
  return isRemoval
    ? `${getFieldLabel(field)}: removed ${oldText}${dateText}, back to ${newText}`
    : `${getFieldLabel(field)}: ${oldText} → ${newText}${dateText}`;
}

/** "Base salary: RM 3,000.00". */
export function describeFieldValue(field, value, formatOptions) {
  return `${getFieldLabel(field)}: ${formatFieldValue(field, value, formatOptions)}`;
}

function describeSubject({subjectType, subjectName}) {
  if (subjectType === 'person') {
    return subjectName;
  }
  return subjectName ? `${subjectType} “${subjectName}”` : subjectType;
}

function describeAction({action, changes}) {
  const accessChange = changes.find(({field}) => field === 'active');
  if (accessChange) {
    return accessChange.newValue ? 'Reactivated' : 'Deactivated';
  }
  return action[0].toUpperCase() + action.slice(1);
}

/** Returns an audit event's `summary`, and its `changes` with a `description` each. */
export function describeAuditEvent(event, formatOptions) {
  const {action, subjectName} = event;
  const isEdit = action === 'changed';
  const changes = event.changes.filter(
    ({oldValue, newValue}) => isEdit || (newValue ?? oldValue) !== subjectName,
  );
  return {
    summary: `${describeAction(event)} ${describeSubject(event)}`,
    changes: changes.map(change => ({
      ...change,
      description: isEdit
        ? describeFieldChange(change, formatOptions)
        : describeFieldValue(
            change.field,
            change.newValue ?? change.oldValue,
            formatOptions,
          ),
    })),
  };
}
