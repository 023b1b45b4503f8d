import {getMonth} from '@tallyday/domain/common/dates';
import {useWatch} from 'react-hook-form';
import {useProfile} from '../../hooks/profile/useProfile';
import {DateInput} from '../forms/DateInput';
import {LockedMonthBanner} from '../terms/LockedMonthBanner';

const PAID_ELSEWHERE_MESSAGE =
  'Someone who joined before that month counts as paid elsewhere, and gets nothing for locked months.';

/** The `joinDate` field of a `useRecordForm`, with what it means for locked months. */
export function JoinDateInput({form}) {
  const {latestLockedMonth} = useProfile().settings;
  const joinDate = useWatch({control: form.control, name: 'joinDate'});
  const storedDate = form.record?.joinDate;
  const isPaidElsewhere = !storedDate && getMonth(joinDate) < latestLockedMonth;
  return (
    <>
      <DateInput form={form} name="joinDate" label="Join date" />
      {joinDate !== storedDate && (
        <LockedMonthBanner
          date={storedDate < joinDate ? storedDate : joinDate}
          message={isPaidElsewhere ? PAID_ELSEWHERE_MESSAGE : undefined}
        />
      )}
    </>
  );
}
