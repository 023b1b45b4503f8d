import {useNavigation} from '@react-navigation/native';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {joinDetails} from '../../utils/common/text';
import {listDatedValues} from '../../utils/terms/datedValues';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

/** Opens the History of `employeeId` or of the company, and the dated values of its `subjects`. */
export function HistorySection({employeeId, subjects}) {
  const navigation = useNavigation();
  const {today} = useCompanyClock();
  const datedValues = subjects.flatMap(({terms}) => listDatedValues(terms));
  const upcomingCount = datedValues.filter(
    ({effectiveDate}) => effectiveDate > today,
  ).length;
  return (
    <ListSection>
      {datedValues.length > 0 && (
        <ListRow
          icon="calendar"
          title="Dated changes"
          subtitle={joinDetails(
            upcomingCount > 0 && `${upcomingCount} upcoming`,
            'Remove a mistaken one',
          )}
          onPress={() => navigation.navigate('DatedChanges', {employeeId})}
        />
      )}
      <ListRow
        icon="clock"
        title="History"
        subtitle="Who changed what, and when"
        onPress={() => navigation.navigate('History', {employeeId})}
      />
    </ListSection>
  );
}
