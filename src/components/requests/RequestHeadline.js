import {useNavigation} from '@react-navigation/native';
import {useProfile} from '../../hooks/profile/useProfile';
import {describeDayPunches} from '../../utils/attendance/dayPunches';
import {describeStatusWithPayment} from '../../utils/pay/paymentStatus';
import {getRequestDescriptor} from '../../utils/requests/requestDescriptors';
import {AppText} from '../ui/AppText';
import {InitialsAvatar} from '../ui/InitialsAvatar';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {Stack} from '../ui/Stack';
import {StatusLabel} from '../ui/StatusLabel';

export function RequestHeadline({request, title, caption}) {
  const navigation = useNavigation();
  const {employee, company} = useProfile();
  const {employeeId, employeeName, actions, payslipId, dayPunches} = request;
  const {sourceRequestId, resubmissionId} = request;
  const getLinkHandler = id =>
    request.visibleLinkIds.includes(id) &&
    (() => navigation.push('RequestDetail', {id}));
  const {describeOwner} = getRequestDescriptor(request.type);
  return (
    <ListSection>
      <Stack padding="lg" gap="xs">
        <Stack isRow isWrapping gap="sm" justify="space-between">
          <AppText variant="headline">{title}</AppText>
          <StatusLabel {...describeStatusWithPayment(request, company)} />
        </Stack>
        <AppText variant="detail">{caption}</AppText>
      </Stack>
      {employeeId !== employee.id && (
        <ListRow
          leading={<InitialsAvatar name={employeeName} />}
          title={employeeName}
          subtitle={[
            dayPunches && describeDayPunches(dayPunches),
            describeOwner?.(request),
          ]
            .filter(Boolean)
            .join('\n')}
          onPress={
            actions.includes('viewOwner') &&
            (() => navigation.navigate('TeamMember', {employeeId}))
          }
        />
      )}
      {sourceRequestId && (
        <ListRow
          icon="rotate-ccw"
          title="Replaces an earlier request"
          onPress={getLinkHandler(sourceRequestId)}
        />
      )}
      {resubmissionId && (
        <ListRow
          icon="repeat"
          title="Resubmitted"
          onPress={getLinkHandler(resubmissionId)}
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
