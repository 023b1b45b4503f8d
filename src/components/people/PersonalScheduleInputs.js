import {
  applyScheduleOverride,
  isOvernight,
} from '@tallyday/domain/schedules/schedule';
import {useWatch} from 'react-hook-form';
import {useProfile} from '../../hooks/profile/useProfile';
import {joinDetails} from '../../utils/common/text';
import {TimeInput} from '../forms/TimeInput';
import {WeekdayInput} from '../forms/WeekdayInput';

/** The schedule fields of `form`. Each is null while it inherits the company's value. */
export function PersonalScheduleInputs({form}) {
  const {company} = useProfile();
  const [workDays, workStart, workEnd] = useWatch({
    control: form.control,
    name: ['workDays', 'workStart', 'workEnd'],
  });
  const override = {workDays, workStart, workEnd};
  const endsNextDay = isOvernight(applyScheduleOverride(company, override));

  function getOverrideProps(name, resetLabel, extraHint) {
    const isInherited = override[name] === null;
    const clearOverride = () => form.setValues({[name]: null});
    return {
      form,
      hint: joinDetails(
        extraHint,
        isInherited ? 'Same as the company' : 'Only for this person',
      ),
      action: !isInherited && {
        label: resetLabel,
        isDisabled: form.isSubmitting,
        onPress: clearOverride,
      },
      onChange(value) {
        if (String(value) === String(company[name])) {
          clearOverride();
        }
      },
    };
  }

  return (
    <>
      <WeekdayInput
        inheritedValue={company.workDays}
        {...getOverrideProps('workDays', 'Use company days')}
      />
      <TimeInput
        name="workStart"
        label="Work starts"
        placeholder={company.workStart}
        initialValue={company.workStart}
        {...getOverrideProps('workStart', 'Use company start')}
      />
      <TimeInput
        name="workEnd"
        label="Work ends"
        placeholder={company.workEnd}
        initialValue={company.workEnd}
        {...getOverrideProps(
          'workEnd',
          'Use company end',
          endsNextDay && 'The next day',
        )}
      />
    </>
  );
}
