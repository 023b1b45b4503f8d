import {addDays, getMonth, getMonthRange} from '@tallyday/domain/common/dates';
import {useState} from 'react';
import {DayPunches} from '../../components/attendance/DayPunches';
import {MonthCalendar} from '../../components/attendance/MonthCalendar';
import {MonthTotals} from '../../components/attendance/MonthTotals';
import {PunchRow} from '../../components/attendance/PunchRow';
import {ListSection} from '../../components/ui/ListSection';
import {MonthStepper} from '../../components/ui/MonthStepper';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useAttendanceMonth} from '../../hooks/attendance/useAttendanceMonth';
import {usePendingCorrections} from '../../hooks/attendance/usePendingCorrections';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';

function getDefaultDate(today, month = getMonth(today)) {
  return month === getMonth(today) ? today : getMonthRange(month).startDate;
}

/** The route's optional params are an `employeeId`, and a `date` or a `month`. */
export function AttendanceCalendarScreen({route: {params}}) {
  const {employee} = useProfile();
  const {today} = useCompanyClock();
  const employeeId = params?.employeeId ?? employee.id;
  const isOwn = employeeId === employee.id;
  const [selectedDate, setSelectedDate] = useState(
    params?.date ?? getDefaultDate(today, params?.month),
  );
  const month = getMonth(selectedDate);
  const {query, outboxPunches, timesheet, days} = useAttendanceMonth({
    employeeId,
    month,
    isOwn,
  });
  const pendingCorrections = usePendingCorrections(query, {isOwn});
  const isSelected = ({date}) => date === selectedDate;

  return (
    <ScreenLayout
      title={(!isOwn && query.data?.employeeName) || 'Attendance'}
      onRefresh={query.refetch}>
      <MonthStepper
        month={month}
        // A shift that starts at midnight has tomorrow as its work date.
        maxMonth={getMonth(addDays(today, 1))}
        onChange={value => setSelectedDate(getDefaultDate(today, value))}
      />
      <QueryBoundary query={query}>
        {attendance => (
          <>
            <MonthCalendar
              days={days}
              selectedDate={selectedDate}
              onSelect={setSelectedDate}
            />
            <MonthTotals days={days} />
            <DayPunches
              employeeId={employeeId}
              canCorrect={attendance.canCorrect}
              timesheet={timesheet}
              day={days.find(isSelected)}
              pendingCorrection={pendingCorrections.find(isSelected)}
              onSelectDate={setSelectedDate}
            />
          </>
        )}
      </QueryBoundary>
      {!query.data && (
        <ListSection title="On this phone">
          {outboxPunches
            .filter(punch => punch.isWaiting || punch.errorMessage)
            .map(punch => (
              <PunchRow key={punch.id} punch={punch} hasDate />
            ))}
        </ListSection>
      )}
    </ScreenLayout>
  );
}
