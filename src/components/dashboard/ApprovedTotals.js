import {useNavigation} from '@react-navigation/native';
import {formatMonthName} from '@tallyday/domain/common/format';
import {useProfile} from '../../hooks/profile/useProfile';
import {REQUEST_DESCRIPTORS} from '../../utils/requests/requestDescriptors';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

const TOTALS = REQUEST_DESCRIPTORS.filter(
  ({dashboardTotal}) => dashboardTotal,
).map(({type, dashboardTotal}) => ({type, ...dashboardTotal}));

export function ApprovedTotals({month, summary}) {
  const navigation = useNavigation();
  const {company} = useProfile();
  const monthName = formatMonthName(month);
  return (
    <ListSection title={`Approved in ${monthName}`}>
      {TOTALS.map(({type, label, formatTotal}) => (
        <ListRow
          key={type}
          title={label}
          value={formatTotal(summary, company)}
          onPress={() =>
            navigation.navigate('TeamRequests', {
              title: `${label} in ${monthName}`,
              filters: {scope: 'team', type, status: 'approved', month},
            })
          }
        />
      ))}
    </ListSection>
  );
}
