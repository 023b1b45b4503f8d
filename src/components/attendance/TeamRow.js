import {useNavigation} from '@react-navigation/native';
import {excludeVoided} from '@tallyday/domain/attendance/punches';
import {
  formatDateNear,
  formatInstantTime,
} from '@tallyday/domain/common/format';
import {memo} from 'react';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useIsNarrow} from '../../hooks/ui/useIsNarrow';
import {
  describeDayStatus,
  describePunch,
  describeTimeOff,
} from '../../utils/attendance/attendanceLabels';
import {listFlagBadges} from '../../utils/attendance/punchEvidence';
import {STATUS_FILTERS} from '../../utils/attendance/statusCounts';
import {InitialsAvatar} from '../ui/InitialsAvatar';
import {ListRow} from '../ui/ListRow';

function describePunches({firstIn}, lastPunch) {
  if (!firstIn) {
    return describePunch('Out', lastPunch);
  }
  if (lastPunch.kind === 'in' && lastPunch.deviceTime === firstIn) {
    return describePunch('In', lastPunch);
  }
  const arrival = `In ${formatInstantTime(firstIn)}`;
  return describePunch(
    `${arrival}, ${lastPunch.kind === 'in' ? 'back' : 'out'}`,
    lastPunch,
  );
}

function describeMemberDay(
  {today: day, workStart, isDueToday, leaveEndDate, upcomingStartDate},
  today,
) {
  const lastPunch = excludeVoided(day.records).findLast(
    punch => !punch.isDuplicate,
  );
  if (lastPunch) {
    return describePunches(day, lastPunch);
  }
  if (upcomingStartDate) {
    return `Starts ${formatDateNear(upcomingStartDate, today)}`;
  }
  if (leaveEndDate > day.date) {
    return `${day.leaveTypeName} until ${formatDateNear(leaveEndDate, today)}`;
  }
  const dueText = day.status === 'absent' ? 'Was due' : 'Due';
  return (
    describeTimeOff(day) ??
    (isDueToday ? `${dueText} at ${workStart}` : 'Not due today')
  );
}

function describeMemberStatus({today: day, isDueToday, upcomingStartDate}) {
  if (upcomingStartDate && day.records.length === 0) {
    return {label: 'Not started'};
  }
  return (
    describeDayStatus(day) ??
    (isDueToday ? STATUS_FILTERS.notClockedIn : {label: 'Off'})
  );
}

function listBadges({today: day, missingPunchDates: dates}, today) {
  const label =
    dates.length === 1
      ? `Missing punch, ${formatDateNear(dates[0], today, 'd MMM')}`
      : `Missing punches, ${dates.length} days`;
  return [
    ...listFlagBadges(excludeVoided(day.records)),
    ...(dates.length > 0 ? [{label, tone: 'warning'}] : []),
  ];
}

/** An item of `GET /team`, which opens that person. */
export const TeamRow = memo(function TeamRow({member}) {
  const navigation = useNavigation();
  const {today} = useCompanyClock();
  const {id, name} = member;
  return (
    <ListRow
      leading={<InitialsAvatar name={name} />}
      title={name}
      subtitle={describeMemberDay(member, today)}
      badges={listBadges(member, today)}
      status={describeMemberStatus(member)}
      hasChevron={!useIsNarrow()}
      onPress={() => navigation.navigate('TeamMember', {employeeId: id})}
    />
  );
});
