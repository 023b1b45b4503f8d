import {useFormField} from '../../hooks/forms/useFormField';
import {DateInput} from '../forms/DateInput';
import {FieldFrame} from '../forms/FieldFrame';
import {SegmentedControl} from '../ui/SegmentedControl';

const LABEL = "Each person's count restarts";
const OPTIONS = [
  {value: 'month', label: 'Every month'},
  {value: 'year', label: 'Every year'},
];

/** The `resetPeriod` of `form`, and its `yearStart` as a date of any year. */
export function TierPeriodFields({form}) {
  const {value, setValue, isReadOnly} = useFormField(form, 'resetPeriod');
  return (
    <>
      <FieldFrame label={LABEL}>
        <SegmentedControl
          label={LABEL}
          options={OPTIONS}
          value={value}
          isDisabled={isReadOnly}
          onChange={setValue}
        />
      </FieldFrame>
      {value === 'year' && (
        <DateInput
          form={form}
          name="yearStart"
          label="The year starts on"
          pattern="d MMMM"
        />
      )}
    </>
  );
}
