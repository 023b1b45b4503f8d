import {applyScheduleOverride} from '@tallyday/domain/schedules/schedule';
import {useProfile} from '../profile/useProfile';

/** The caller's current schedule and the company's holidays, for previews. */
export function useWorkCalendar() {
  const {company, employee, holidays} = useProfile();
  return {
    getSchedule: () => applyScheduleOverride(company, employee),
    holidayDates: holidays.map(holiday => holiday.date),
  };
}
