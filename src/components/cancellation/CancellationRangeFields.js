import {DateInput} from '../forms/DateInput';
import {SegmentedControl} from '../ui/SegmentedControl';

const EXTENT_OPTIONS = [
  {value: false, label: 'All of it'},
  {value: true, label: 'Some days'},
];

/** Selects all of `dates`, or the form's `startDate` to `endDate` among them. */
export function CancellationRangeFields({
  form,
  values,
  dates,
  isPartial,
  onPartialChange,
}) {
  function moveEndDate(startDate) {
    if (startDate > values.endDate) {
      form.setValues({endDate: startDate});
    }
  }

  return (
    <>
      <SegmentedControl
        label="Days to cancel"
        options={EXTENT_OPTIONS}
        value={isPartial}
        isDisabled={form.isSubmitting}
        onChange={onPartialChange}
      />
      {isPartial && (
        <>
          <DateInput
            form={form}
            name="startDate"
            label="First day to cancel"
            minimum={dates[0]}
            maximum={dates.at(-1)}
            onChange={moveEndDate}
          />
          <DateInput
            form={form}
            name="endDate"
            label="Last day to cancel"
            minimum={values.startDate}
            maximum={dates.at(-1)}
          />
        </>
      )}
    </>
  );
}
