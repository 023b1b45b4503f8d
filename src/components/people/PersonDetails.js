import {formatDateWithYear, formatMoney} from '@tallyday/domain/common/format';
import {
  applyScheduleOverride,
  isOvernight,
} from '@tallyday/domain/schedules/schedule';
import {useProfile} from '../../hooks/profile/useProfile';
import {describeRole} from '../../utils/people/roleLabel';
import {formatWorkDays} from '../../utils/schedules/scheduleLabels';
import {joinDetails} from '../../utils/common/text';
import {KeyValueRow} from '../ui/KeyValueRow';
import {ListSection} from '../ui/ListSection';

export function PersonDetails({person}) {
  const {company} = useProfile();
  const schedule = applyScheduleOverride(company, person);
  const markOverride = (name, text) =>
    joinDetails(text, person[name] !== null && 'Personal');
  return (
    <>
      <ListSection title="Work">
        <KeyValueRow label="Role" value={describeRole(person)} />
        <KeyValueRow
          label="Supervisor"
          value={person.supervisorName ?? 'None'}
        />
        <KeyValueRow
          label="Join date"
          value={formatDateWithYear(person.joinDate)}
        />
        {!person.active && (
          <KeyValueRow
            label="Last day"
            value={formatDateWithYear(person.terminationDate)}
          />
        )}
      </ListSection>
      <ListSection title="Monthly pay">
        <KeyValueRow
          label="Base salary"
          value={formatMoney(person.baseSalary, company)}
        />
        <KeyValueRow
          label="Allowances"
          value={formatMoney(person.monthlyAllowances, company)}
        />
      </ListSection>
      <ListSection title="Schedule">
        <KeyValueRow
          label="Work days"
          value={markOverride('workDays', formatWorkDays(schedule.workDays))}
        />
        <KeyValueRow
          label="Starts"
          value={markOverride('workStart', schedule.workStart)}
        />
        <KeyValueRow
          label={isOvernight(schedule) ? 'Ends next day' : 'Ends'}
          value={markOverride('workEnd', schedule.workEnd)}
        />
      </ListSection>
    </>
  );
}
