import {addMonths} from '@tallyday/domain/common/dates';
import {formatMonth, formatMonthName} from '@tallyday/domain/common/format';
import {OPEN_END_MONTH} from '@tallyday/domain/pay/adjustment';
import {useFormField} from '../../hooks/forms/useFormField';
import {useAdjustmentForm} from '../../hooks/pay/useAdjustmentForm';
import {describeNetChange} from '../../utils/pay/payText';
import {FormInput} from '../forms/FormInput';
import {FormSheet} from '../forms/FormSheet';
import {MoneyInput} from '../forms/MoneyInput';
import {OptionPicker} from '../forms/OptionPicker';
import {ConfirmButton} from '../ui/ConfirmButton';
import {SegmentedControl} from '../ui/SegmentedControl';

const SIGN_OPTIONS = [
  {value: 1, label: 'Add to pay'},
  {value: -1, label: 'Deduct from pay'},
];

const END_MONTH_COUNT = 36;

function listRepeatOptions(line, firstMonth) {
  const endMonths = Array.from({length: END_MONTH_COUNT}, (_, index) =>
    addMonths(line.month, index),
  ).filter(month => month > firstMonth);
  return [
    firstMonth === line.month && {
      value: null,
      label: `${formatMonthName(firstMonth)} only`,
    },
    {value: OPEN_END_MONTH, label: 'Every month'},
    ...endMonths.map(value => ({value, label: `Until ${formatMonth(value)}`})),
  ].filter(Boolean);
}

/** Adds an adjustment to the draft `line`, or edits `adjustment`. `onSaved` receives what happened. */
export function AdjustmentSheet({line, adjustment, onSaved, onClose}) {
  const {form, netChange, endMonth, removeAdjustment} = useAdjustmentForm({
    line,
    adjustment,
    onSaved,
  });
  const signField = useFormField(form, 'sign');
  const firstMonth = adjustment?.month ?? line.month;
  const lockNote =
    firstMonth < line.month ? 'Locked months keep their amount.' : '';
  return (
    <FormSheet
      form={form}
      title={adjustment ? 'Adjustment' : 'New adjustment'}
      submitLabel="Save"
      onClose={onClose}>
      <SegmentedControl
        label="Add or deduct"
        options={SIGN_OPTIONS}
        value={signField.value}
        onChange={signField.setValue}
        isDisabled={signField.isReadOnly}
      />
      <MoneyInput
        form={form}
        name="amount"
        label="Amount"
        hint={netChange ? describeNetChange(line, netChange) : undefined}
      />
      <FormInput
        form={form}
        name="description"
        label="Description"
        placeholder={signField.value > 0 ? 'Half-year bonus' : 'Advance'}
        hint="Shown on the payslip."
      />
      <OptionPicker
        form={form}
        name="endMonth"
        label="Repeat"
        options={listRepeatOptions(line, firstMonth)}
        valueText={endMonth && `Until ${formatMonth(endMonth)}`}
        hint={lockNote}
      />
      {adjustment && (
        <ConfirmButton
          label="Remove"
          icon="trash-2"
          title="Remove this adjustment?"
          message={`${describeNetChange(line, -adjustment.amount)} ${lockNote}`.trim()}
          onConfirm={removeAdjustment}
        />
      )}
    </FormSheet>
  );
}
