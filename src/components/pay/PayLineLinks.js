import {useNavigation} from '@react-navigation/native';
import {formatMoney, getFirstName} from '@tallyday/domain/common/format';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

/** HR's links from a pay line to its person. */
export function PayLineLinks({line}) {
  const navigation = useNavigation();
  const {employeeId, employeeName, baseSalary} = line;
  return (
    <ListSection>
      <ListRow
        icon="user"
        title={employeeName}
        subtitle={
          baseSalary > 0
            ? `${formatMoney(baseSalary, line)} a month`
            : 'No salary'
        }
        onPress={() => navigation.navigate('Person', {id: employeeId})}
      />
      <ListRow
        icon="clock"
        title="History"
        subtitle={`Every change to ${getFirstName(employeeName)}’s pay`}
        onPress={() => navigation.navigate('History', {employeeId})}
      />
    </ListSection>
  );
}
