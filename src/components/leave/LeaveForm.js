import {formatCount} from '@tallyday/domain/common/format';
import {
  createLeaveSchema,
  leaveDraftSchema,
} from '@tallyday/domain/leave/leave';
import {useWatch} from 'react-hook-form';
import {FormInput} from '../forms/FormInput';
import {OptionPicker} from '../forms/OptionPicker';
import {LeaveDateFields} from './LeaveDateFields';
import {RequestFormLayout} from '../requests/RequestFormLayout';
import {SetupNeededBanner} from '../requests/SetupNeededBanner';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useLeaveBalances} from '../../hooks/leave/useLeaveBalances';
import {useRefreshedProfile} from '../../hooks/profile/useProfile';
import {useRequestForm} from '../../hooks/requests/useRequestForm';
import {useWorkCalendar} from '../../hooks/schedules/useWorkCalendar';
import {describeLeaveTotal} from '../../utils/leave/leavePreview';
import {joinDetails} from '../../utils/common/text';

function buildTypeOption({id, name, isPaid}, balances) {
  const available = balances.find(
    balance => balance.leaveTypeId === id,
  )?.available;
  return {
    value: id,
    label: name,
    subtitle: joinDetails(
      available != null && `${formatCount(available, 'day')} left`,
      !isPaid && 'Deducted from your pay',
    ),
  };
}

export function LeaveForm({descriptor}) {
  const {leaveTypes} = useRefreshedProfile();
  const {today} = useCompanyClock();
  const workCalendar = useWorkCalendar();
  const form = useRequestForm({
    descriptor,
    getValues: leave => ({
      leaveTypeId: leave.leaveTypeId ?? leaveTypes[0]?.id ?? null,
      startDate: leave.startDate ?? today,
      endDate: leave.endDate ?? leave.startDate ?? today,
      halfDay: leave.halfDay ?? false,
      halfDayPart: leave.halfDayPart ?? 'first',
      reason: leave.reason ?? '',
    }),
    getSchema: ({isDraft}) =>
      isDraft
        ? leaveDraftSchema
        : createLeaveSchema({leaveType, workCalendar, balances}),
  });
  const values = useWatch({control: form.control});
  const balances = useLeaveBalances(values);
  const leaveType = leaveTypes.find(({id}) => id === values.leaveTypeId);
  return (
    <RequestFormLayout
      form={form}
      title="Apply for leave"
      {...describeLeaveTotal(values, workCalendar, balances)}>
      {leaveTypes.length === 0 ? (
        <SetupNeededBanner
          noun="leave type"
          route={['CatalogEntry', {catalog: 'leaveTypes'}]}
        />
      ) : (
        <OptionPicker
          form={form}
          name="leaveTypeId"
          label="Leave type"
          options={leaveTypes.map(type => buildTypeOption(type, balances))}
          hint={leaveType && buildTypeOption(leaveType, balances).subtitle}
        />
      )}
      <LeaveDateFields
        form={form}
        values={values}
        allowHalfDay={leaveType?.allowHalfDay}
      />
      <FormInput
        form={form}
        name="reason"
        label="Reason (optional)"
        multiline
      />
    </RequestFormLayout>
  );
}
