import {useNavigation} from '@react-navigation/native';
import {formatPeriod} from '@tallyday/domain/audit/fieldLabels';
import {formatDateWithYear} from '@tallyday/domain/common/format';
import {PAY_TERM_FIELDS} from '@tallyday/domain/people/person';
import {
  applyScheduleOverride,
  isOvernight,
  PERSONAL_SCHEDULE_FIELDS,
} from '@tallyday/domain/schedules/schedule';
import {formatWorkDays} from '@tallyday/domain/schedules/weekdays';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {describeRole} from '../../utils/people/roleLabel';
import {describeLaterValues} from '../../utils/terms/datedValues';
import {joinDetails} from '../../utils/common/text';
import {KeyValueRow} from '../ui/KeyValueRow';
import {ListSection} from '../ui/ListSection';
import {MonthlyPaySection} from './MonthlyPaySection';

function listEmploymentRows({employmentPeriods, joinDate, terminationDate}) {
  if (employmentPeriods.length > 1) {
    return employmentPeriods.map((period, index) => ({
      label: index === 0 ? 'Employed' : 'Returned',
      value: formatPeriod(period),
    }));
  }
  return [
    {label: 'Join date', value: formatDateWithYear(joinDate)},
    terminationDate && {
      label: 'Last day',
      value: formatDateWithYear(terminationDate),
    },
  ].filter(Boolean);
}

function WorkSection({person}) {
  const navigation = useNavigation();
  const employmentRows = listEmploymentRows(person);
  return (
    <ListSection
      title="Work"
      action={
        employmentRows.length > 1 && {
          label: 'Edit dates',
          onPress: () => navigation.navigate('Employment', {person}),
        }
      }>
      {person.staffNumber && (
        <KeyValueRow label="Staff number" value={person.staffNumber} />
      )}
      <KeyValueRow label="Role" value={describeRole(person)} />
      <KeyValueRow label="Supervisor" value={person.supervisorName ?? 'None'} />
      {employmentRows.map(row => (
        <KeyValueRow key={row.label + row.value} {...row} />
      ))}
      {person.isSupervisor && person.terminationDate && (
        <KeyValueRow
          label="Reports go to"
          value={person.successorName ?? 'HR'}
        />
      )}
    </ListSection>
  );
}

export function PersonDetails({person}) {
  const {company} = useProfile();
  const {today} = useCompanyClock();
  const describeUpcoming = fields =>
    describeLaterValues(person.terms, fields, today, company).join('\n');
  const schedule = applyScheduleOverride(company, person);
  const markOverride = (name, text) =>
    joinDetails(text, person[name] !== null && 'Personal');
  return (
    <>
      <WorkSection person={person} />
      <MonthlyPaySection
        person={person}
        footnote={describeUpcoming(PAY_TERM_FIELDS)}
      />
      <ListSection
        title="Schedule"
        footnote={describeUpcoming(PERSONAL_SCHEDULE_FIELDS)}>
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
