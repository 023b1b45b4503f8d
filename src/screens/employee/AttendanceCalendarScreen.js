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
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useOutboxPunches} from '../../hooks/attendance/useOutboxPunches';
import {useProfile} from '../../hooks/profile/useProfile';
import {attendanceEndpoints} from '../../services/attendance.service';
import {applyOutboxPunches} from '../../utils/attendance/outboxPunches';

export function AttendanceCalendarScreen({route}) {
  const {employee} = useProfile();
  const {today} = useCompanyClock();
  const employeeId = route.params?.employeeId ?? employee.id;
  const isOwn = employeeId === employee.id;
  const [selectedDate, setSelectedDate] = useState(route.params?.date ?? today);
  const month = getMonth(selectedDate);
  const query = useCachedQuery(attendanceEndpoints.getAttendanceMonth, {
    employeeId,
    month,
  });
  const storedDays = query.data?.attendanceDays ?? [];
  const ownPunches = useOutboxPunches(
    query,
    storedDays.flatMap(day => day.records),
  );
  const outboxPunches = isOwn ? ownPunches : [];
  const days = storedDays.map(day => applyOutboxPunches(day, outboxPunches));

  function selectMonth(newMonth) {
    setSelectedDate(
      newMonth === getMonth(today) ? today : getMonthRange(newMonth).startDate,
    );
  }

  return (
    <ScreenLayout
      title={(!isOwn && query.data?.employeeName) || 'Attendance'}
      onRefresh={query.refetch}>
      <MonthStepper
        month={month}
        // A shift that starts at midnight has tomorrow as its work date.
        maxMonth={getMonth(addDays(today, 1))}
        onChange={selectMonth}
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
              attendance={attendance}
              day={days.find(day => day.date === selectedDate)}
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
