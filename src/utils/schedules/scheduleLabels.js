import {formatWorkDays} from '@tallyday/domain/schedules/weekdays';

/** "Mon–Fri, 09:00–17:00". */
export function formatSchedule({workDays, workStart, workEnd}) {
  return `${formatWorkDays(workDays)}, ${workStart}–${workEnd}`;
}
