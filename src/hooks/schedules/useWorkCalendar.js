import {createWorkCalendar} from '@tallyday/domain/schedules/workCalendar';
import {useProfile} from '../profile/useProfile';

/** The caller's `workCalendar`, for previews. */
export function useWorkCalendar() {
  const {scheduleHistory, holidays} = useProfile();
  return createWorkCalendar({
    scheduleHistory,
    holidayDates: holidays.map(holiday => holiday.date),
  });
}
