import {useNavigation} from '@react-navigation/native';
import {
  formatCount,
  formatDateNear,
  getInstantDate,
} from '@tallyday/domain/common/format';
import {useSelector} from 'react-redux';
import {useMissingPunches} from '../../hooks/attendance/useMissingPunches';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {isEntryFailing} from '../../store/outbox/entryState';
import {selectOutboxEntries} from '../../store/outbox/outboxSlice';
import {describeReceivedDelegations} from '../../utils/delegation/delegationText';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {MissingPunchRow} from './MissingPunchRow';

const OUTBOX_ROWS = [
  {
    status: 'refused',
    icon: 'alert-circle',
    tone: 'danger',
    suffix: 'not sent',
    subtitle: 'See why',
  },
  {
    status: 'waiting',
    icon: 'upload-cloud',
    tone: 'neutral',
    suffix: 'in your outbox',
    subtitle: 'Saved on this phone until sent',
  },
];

export function AttentionSection({homeQuery}) {
  const home = homeQuery.data;
  const navigation = useNavigation();
  const {today} = useCompanyClock();
  const {receivedDelegations} = useProfile();
  const outboxEntries = useSelector(selectOutboxEntries);
  const {days, timesheet} = useMissingPunches(homeQuery);
  const oldestDate =
    home?.pendingApprovalCount > 0 &&
    getInstantDate(home.oldestPendingApprovalAt);
  return (
    <ListSection title="Needs your attention">
      {OUTBOX_ROWS.map(({status, icon, tone, suffix, subtitle}) => {
        const entryCount = outboxEntries.filter(
          entry =>
            (isEntryFailing(entry) ? 'refused' : entry.status) === status,
        ).length;
        return (
          entryCount > 0 && (
            <ListRow
              key={status}
              icon={icon}
              iconTone={tone}
              title={`${formatCount(entryCount, 'item')} ${suffix}`}
              subtitle={subtitle}
              onPress={() => navigation.navigate('Outbox')}
            />
          )
        );
      })}
      {oldestDate && (
        <ListRow
          icon="check-square"
          iconTone="warning"
          title={`${formatCount(home.pendingApprovalCount, 'request')} to approve`}
          subtitle={
            describeReceivedDelegations(receivedDelegations, today) ??
            `Oldest from ${oldestDate === today ? 'today' : formatDateNear(oldestDate, today)}`
          }
          onPress={() => navigation.navigate('Approvals')}
        />
      )}
      {days.map(day => (
        <MissingPunchRow key={day.date} day={day} timesheet={timesheet} />
      ))}
    </ListSection>
  );
}
