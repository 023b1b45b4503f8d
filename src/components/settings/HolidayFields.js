import {useWatch} from 'react-hook-form';
import {DateInput} from '../forms/DateInput';
import {LockedMonthBanner} from '../terms/LockedMonthBanner';

export function HolidayFields({form}) {
  const date = useWatch({control: form.control, name: 'date'});
  const storedDate = form.record?.date;
  return (
    <>
      <DateInput
        form={form}
        name="date"
        label="Date"
        hint="A holiday does not repeat. Add it again for each year."
      />
      <LockedMonthBanner date={storedDate < date ? storedDate : date} />
    </>
  );
}
