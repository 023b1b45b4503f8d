import {formatDateWithYear, formatMoney} from '@tallyday/domain/common/format';
import {
  applyScheduleOverride,
  isOvernight,
} from '@tallyday/domain/schedules/schedule';
import {useProfile} from '../../hooks/profile/useProfile';
import {describeRole} from '../../utils/access/roles';
import {formatWorkDays} from '../../utils/schedules/scheduleLabels';
import {joinDetails} from '../../utils/common/text';
import {FactRow} from '../ui/FactRow';
import {ListSection} from '../ui/ListSection';

export function PersonFacts({person}) {
  const {company} = useProfile();
  const schedule = applyScheduleOverride(company, person);
  const markOverride = (name, text) =>
    joinDetails(text, person[name] !== null && 'Personal');
  return (
    <>
      <ListSection title="Work">
        <FactRow label="Role" value={describeRole(person)} />
        <FactRow label="Supervisor" value={person.supervisorName ?? 'None'} />
        <FactRow
          label="Join date"
          value={formatDateWithYear(person.joinDate)}
        />
        {!person.active && (
          <FactRow
            label="Last day"
            value={formatDateWithYear(person.terminationDate)}
          />
        )}
      </ListSection>
      <ListSection title="Monthly pay">
        <FactRow
          label="Base salary"
          value={formatMoney(person.baseSalary, company)}
        />
        <FactRow
          label="Allowances"
          value={formatMoney(person.monthlyAllowances, company)}
        />
      </ListSection>
      <ListSection title="Schedule">
        <FactRow
          label="Work days"
          value={markOverride('workDays', formatWorkDays(schedule.workDays))}
        />
        <FactRow
          label="Starts"
          value={markOverride('workStart', schedule.workStart)}
        />
        <FactRow
          label={isOvernight(schedule) ? 'Ends next day' : 'Ends'}
          value={markOverride('workEnd', schedule.workEnd)}
        />
      </ListSection>
    </>
  );
}
