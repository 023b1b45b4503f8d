import {formatCount, formatDateWithYear} from '@tallyday/domain/common/format';
import {applyScheduleOverride} from '@tallyday/domain/schedules/schedule';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {SignInSection} from '../../components/account/SignInSection';
import {ReminderSection} from '../../components/approvals/ReminderSection';
import {ActionButton} from '../../components/ui/ActionButton';
import {ConfirmSheet} from '../../components/ui/ConfirmSheet';
import {KeyValueRow} from '../../components/ui/KeyValueRow';
import {ListSection} from '../../components/ui/ListSection';
import {MonthlyPaySection} from '../../components/people/MonthlyPaySection';
import {PersonHeading} from '../../components/people/PersonHeading';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useAction} from '../../hooks/common/useAction';
import {useRefreshedProfile} from '../../hooks/profile/useProfile';
import {useServices} from '../../hooks/common/useServices';
import {selectOutboxEntries} from '../../store/outbox/outboxSlice';
import {describeRole} from '../../utils/people/roleLabel';
import {formatSchedule} from '../../utils/schedules/scheduleLabels';
import {formatTimeZone} from '../../utils/common/text';

export function AccountScreen() {
  const {employee, company} = useRefreshedProfile();
  const {httpClient} = useServices();
  const [signOut] = useAction(httpClient.endSession);
  const [isConfirming, setIsConfirming] = useState(false);
  const waitingCount = useSelector(selectOutboxEntries).filter(
    entry => entry.status === 'waiting',
  ).length;
  return (
    <ScreenLayout
      title="Account"
      footer={
        <ActionButton
          variant="danger"
          icon="log-out"
          label="Sign out"
          onPress={waitingCount > 0 ? () => setIsConfirming(true) : signOut}
        />
      }>
      <PersonHeading name={employee.name} subtitle={employee.email} />
      <ListSection title="Work">
        <KeyValueRow label="Company" value={company.name} />
        <KeyValueRow label="Role" value={describeRole(employee)} />
        <KeyValueRow
          label="Supervisor"
          value={employee.supervisorName ?? 'None'}
        />
        <KeyValueRow
          label="Joined"
          value={formatDateWithYear(employee.joinDate)}
        />
        <KeyValueRow
          label="Hours"
          value={formatSchedule(applyScheduleOverride(company, employee))}
        />
        <KeyValueRow
          label="Time zone"
          value={formatTimeZone(company.timeZone)}
        />
      </ListSection>
      <MonthlyPaySection
        person={employee}
        footnote="Only you and HR can see your pay. Ask HR to change any detail."
      />
      <ReminderSection />
      <SignInSection />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`${formatCount(waitingCount, 'item')} not sent yet`}
          message="Unsent punches and requests stay on this phone until you sign in here again. A punch sent after 24 hours needs approval."
          confirmLabel="Sign out"
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}
