import {useNavigation} from '@react-navigation/native';
import {excludeVoided} from '@tallyday/domain/attendance/punches';
import {formatDate, formatInstantTime} from '@tallyday/domain/common/format';
import {memo} from 'react';
import {useIsNarrow} from '../../hooks/ui/useIsNarrow';
import {
  describeDayStatus,
  describePunch,
  describeTimeOff,
  listFlagBadges,
} from '../../utils/attendance/attendanceLabels';
import {STATUS_FILTERS} from '../../utils/attendance/statusCounts';
import {InitialsAvatar} from '../ui/InitialsAvatar';
import {ListRow} from '../ui/ListRow';

function describeMemberDay({today, workStart, isDueToday, leaveEndDate}) {
  const lastPunch = excludeVoided(today.records).at(-1);
  if (lastPunch) {
    const arrival = `In ${formatInstantTime(today.firstIn)}`;
    return lastPunch.deviceTime === today.firstIn
      ? describePunch('In', lastPunch)
      : describePunch(
          `${arrival}, ${lastPunch.kind === 'in' ? 'back' : 'out'}`,
          lastPunch,
        );
  }
  if (leaveEndDate > today.date) {
    return `${today.leaveTypeName} until ${formatDate(leaveEndDate)}`;
  }
  if (today.status === 'absent') {
    return `Was due at ${workStart}`;
  }
  return (
    describeTimeOff(today) ??
    (isDueToday ? `Starts at ${workStart}` : 'Not due today')
  );
}

/** An item of `GET /team`, which opens that person. */
export const TeamRow = memo(function TeamRow({member}) {
  const navigation = useNavigation();
  const {id, name, today, isDueToday} = member;
  return (
    <ListRow
      leading={<InitialsAvatar name={name} />}
      title={name}
      subtitle={describeMemberDay(member)}
      badges={listFlagBadges(excludeVoided(today.records))}
      status={
        describeDayStatus(today) ??
        (isDueToday ? STATUS_FILTERS.notClockedIn : {label: 'Off'})
      }
      hasChevron={!useIsNarrow()}
      onPress={() => navigation.navigate('TeamMember', {employeeId: id})}
    />
  );
});
