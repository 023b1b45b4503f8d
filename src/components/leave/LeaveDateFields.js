import {HALF_DAY_LABELS} from '../../utils/leave/leaveLabels';
import {DateInput} from '../forms/DateInput';
import {SwitchRow} from '../forms/SwitchRow';
import {ListSection} from '../ui/ListSection';
import {SegmentedControl} from '../ui/SegmentedControl';
import {Stack} from '../ui/Stack';

const HALF_DAY_OPTIONS = Object.entries(HALF_DAY_LABELS).map(
  ([value, label]) => ({value, label}),
);

export function LeaveDateFields({form, values, allowHalfDay}) {
  const {startDate, endDate, halfDay, halfDayPart} = values;

  // A one-day request moves as a whole, and the end never precedes the start.
  function moveEndDate(newStartDate) {
    if (startDate === endDate || newStartDate > endDate) {
      form.setValues({endDate: newStartDate});
    }
  }

  return (
    <>
      <DateInput
        form={form}
        name="startDate"
        label={halfDay ? 'Date' : 'First day'}
        onChange={moveEndDate}
      />
      {!halfDay && (
        <DateInput
          form={form}
          name="endDate"
          label="Last day"
          minimum={startDate}
        />
      )}
      <ListSection>
        {(allowHalfDay || halfDay) && (
          <SwitchRow
            form={form}
            name="halfDay"
            label="Half day"
            onChange={() => form.setValues({endDate: startDate})}
          />
        )}
        {halfDay && (
          <Stack padding="md">
            <SegmentedControl
              label="Part of the day"
              options={HALF_DAY_OPTIONS}
              value={halfDayPart}
              isDisabled={form.isReadOnly}
              onChange={value => form.setValues({halfDayPart: value})}
            />
          </Stack>
        )}
      </ListSection>
    </>
  );
}
