import {useNavigation} from '@react-navigation/native';
import {
  formatDecimal,
  formatMoney,
  formatMonthName,
} from '@tallyday/domain/common/format';
import {useProfile} from '../../hooks/profile/useProfile';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

export function ApprovedTotals({month, summary}) {
  const navigation = useNavigation();
  const {company} = useProfile();
  const monthName = formatMonthName(month);
  const totals = [
    {
      type: 'mileage',
      label: 'Mileage',
      value: formatMoney(summary.mileageTotal, company),
    },
    {
      type: 'claim',
      label: 'Claims',
      value: formatMoney(summary.claimsTotal, company),
    },
    {
      type: 'overtime',
      label: 'Overtime',
      value: `${formatDecimal(summary.overtimeHours)} h`,
    },
  ];
  return (
    <ListSection title={`Approved in ${monthName}`}>
      {totals.map(({type, label, value}) => (
        <ListRow
          key={type}
          title={label}
          value={value}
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
