import {useNavigation} from '@react-navigation/native';
import {excludeVoided} from '@tallyday/domain/attendance/punches';
import {addDays, getMonth} from '@tallyday/domain/common/dates';
import {
  formatDuration,
  formatInstantTime,
} from '@tallyday/domain/common/format';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {attendanceEndpoints} from '../../services/attendance.service';
import {
  describeDayStatus,
  describeMissingPunch,
  describeTimeOff,
} from '../../utils/attendance/attendanceLabels';
import {listFlagBadges} from '../../utils/attendance/punchEvidence';
import {formatRelativeDate} from '../../utils/common/relativeDate';
import {joinDetails} from '../../utils/common/text';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {QueryBoundary} from '../ui/QueryBoundary';

const RECENT_DAY_COUNT = 7;

function describeHours(day) {
  if (!day.firstIn) {
    return day.lastOut
      ? `Out ${formatInstantTime(day.lastOut)}`
      : describeTimeOff(day);
  }
  const startTime = formatInstantTime(day.firstIn);
  return excludeVoided(day.records).at(-1).kind === 'in'
    ? `In ${startTime}`
    : joinDetails(
        `${startTime}–${formatInstantTime(day.lastOut)}`,
        formatDuration(day.workedMinutes),
      );
}

function listBadges(day) {
  const badges = listFlagBadges(excludeVoided(day.records));
  return day.missingPunchCount > 0
    ? [{label: describeMissingPunch(day), tone: 'warning'}, ...badges]
    : badges;
}

/** A person's last week, newest first. `attendance` is their current month. */
export function RecentDays({employeeId, attendance}) {
  const navigation = useNavigation();
  const {today} = useCompanyClock();
  const startDate = addDays(today, 1 - RECENT_DAY_COUNT);
  const spansTwoMonths = getMonth(startDate) !== attendance.month;
  const previousMonthQuery = useCachedQuery(
    attendanceEndpoints.getAttendanceMonth,
    spansTwoMonths ? {employeeId, month: getMonth(startDate)} : undefined,
    {skip: !spansTwoMonths},
  );
  const openCalendar = date =>
    navigation.navigate('AttendanceHistory', {employeeId, date});
  const days = [
    ...(previousMonthQuery.data?.attendanceDays ?? []),
    ...attendance.attendanceDays,
  ]
    .filter(
      ({date, status, firstIn}) =>
        date >= startDate && (firstIn || (status && date <= today)),
    )
    .reverse();
  const isIncomplete = spansTwoMonths && !previousMonthQuery.data;

  return (
    <>
      <ListSection
        title="Recent days"
        action={{label: 'Calendar', onPress: () => openCalendar(today)}}>
        {days.map(day => (
          <ListRow
            key={day.date}
            title={formatRelativeDate(day.date, today)}
            subtitle={describeHours(day)}
            badges={listBadges(day)}
            status={describeDayStatus(day)}
            onPress={() => openCalendar(day.date)}
          />
        ))}
        {days.length === 0 && !isIncomplete && (
          <ListRow
            icon="calendar"
            title={`Nothing in the last ${RECENT_DAY_COUNT} days`}
            titleColor="secondary"
          />
        )}
      </ListSection>
      {isIncomplete && <QueryBoundary query={previousMonthQuery} />}
    </>
  );
}
