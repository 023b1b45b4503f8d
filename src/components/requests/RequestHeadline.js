import {useNavigation} from '@react-navigation/native';
import {formatCount, formatMonthName} from '@tallyday/domain/common/format';
import {formatKm} from '@tallyday/domain/mileage/trip';
import {getDisplayStatus} from '@tallyday/domain/requests/lifecycle';
import {REQUEST_STATUS_LABELS} from '../../config/requestLabels';
import {useProfile} from '../../hooks/profile/useProfile';
import {hasTeam} from '../../utils/access/roles';
import {AppText} from '../ui/AppText';
import {InitialsAvatar} from '../ui/InitialsAvatar';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {Stack} from '../ui/Stack';
import {StatusLabel} from '../ui/StatusLabel';

function describeMonth({month, tripCount, km}) {
  return `${formatMonthName(month)} so far: ${formatCount(tripCount, 'trip')} · ${formatKm(km)}`;
}

export function RequestHeadline({request, quantity, caption}) {
  const navigation = useNavigation();
  const {employee} = useProfile();
  const {employeeId, employeeName, monthSoFar, payslipId} = request;
  return (
    <ListSection>
      <Stack padding="lg" gap="xs">
        <Stack isRow isWrapping gap="sm" justify="space-between">
          <AppText variant="headline">{quantity}</AppText>
          <StatusLabel {...REQUEST_STATUS_LABELS[getDisplayStatus(request)]} />
        </Stack>
        <AppText variant="detail">{caption}</AppText>
      </Stack>
      {employeeId !== employee.id && (
        <ListRow
          leading={<InitialsAvatar name={employeeName} />}
          title={employeeName}
          subtitle={monthSoFar && describeMonth(monthSoFar)}
          onPress={
            hasTeam(employee) &&
            (() => navigation.navigate('TeamMember', {employeeId}))
          }
        />
      )}
      {payslipId && (
        <ListRow
          icon="credit-card"
          iconTone="info"
          title="View payslip"
          onPress={() => navigation.navigate('Payslip', {id: payslipId})}
        />
      )}
    </ListSection>
  );
}
