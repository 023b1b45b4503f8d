import {isOvernight} from '@tallyday/domain/schedules/schedule';
import {useWatch} from 'react-hook-form';
import {Stack} from '../ui/Stack';
import {TimeInput} from './TimeInput';

/** The `workStart` and `workEnd` fields of `form`. */
export function WorkHoursInputs({form}) {
  const [workStart, workEnd] = useWatch({
    control: form.control,
    name: ['workStart', 'workEnd'],
  });
  return (
    <Stack isRow gap="md" align="flex-start">
      <TimeInput isStretched form={form} name="workStart" label="Work starts" />
      <TimeInput
        isStretched
        form={form}
        name="workEnd"
        label="Work ends"
        hint={isOvernight({workStart, workEnd}) && 'The next day'}
      />
    </Stack>
  );
}
