import {getMonth} from '@tallyday/domain/common/dates';
import {isClosedMonth} from '@tallyday/domain/pay/lockOrder';
import {useState} from 'react';
import {useProfile} from '../profile/useProfile';

/**
 * Returns `holidays`, as the server suggests them, with HR's ticks and corrections.
 * Those outlast a change of region. A date in a locked month starts unticked, because
 * it can change pay. `editHoliday` takes one of the returned holidays.
 */
export function useHolidaySelection(holidays = []) {
  const profile = useProfile();
  const {latestLockedMonth} = profile.settings;
  const storedDates = profile.holidays.map(({date}) => date);
  const [editsById, setEditsById] = useState({});
  return {
    holidays: holidays.map(suggestion => {
      const id = `${suggestion.date} ${suggestion.name}`;
      const holiday = {
        ...suggestion,
        id,
        isTicked:
          suggestion.isDayOff &&
          !isClosedMonth(getMonth(suggestion.date), latestLockedMonth),
        ...editsById[id],
      };
      return {...holiday, isStored: storedDates.includes(holiday.date)};
    }),
    storedDates,
    editHoliday: ({id}, changes) =>
      setEditsById(edits => ({...edits, [id]: {...edits[id], ...changes}})),
  };
}
