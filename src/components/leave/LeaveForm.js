import {useWatch} from 'react-hook-form';
import {useOwnLeaveContext} from '../../hooks/leave/useOwnLeaveContext';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useRefreshedProfile} from '../../hooks/profile/useProfile';
import {useRequestForm} from '../../hooks/requests/useRequestForm';
import {describeLeaveTotal} from '../../utils/leave/leavePreview';
import {
  createLeaveFormSchema,
  getLeaveValues,
  getValueContext,
} from '../../utils/leave/leaveValues';
import {DelegationRow} from '../delegation/DelegationRow';
import {RequestFormLayout} from '../requests/RequestFormLayout';
import {LeaveFields} from './LeaveFields';

export function LeaveForm({descriptor}) {
  const {leaveTypes} = useRefreshedProfile();
  const {today} = useCompanyClock();
  const form = useRequestForm({
    descriptor,
    getValues: leave => getLeaveValues(leave, {leaveTypes, today}),
    getSchema: options => createLeaveFormSchema(leaveContext, options),
  });
  const values = useWatch({control: form.control});
  const leaveContext = {
    ...useOwnLeaveContext(values),
    ...getValueContext(values, leaveTypes),
  };
  return (
    <RequestFormLayout
      form={form}
      title="Apply for leave"
      {...describeLeaveTotal(values, leaveContext)}>
      <LeaveFields form={form} values={values} leaveContext={leaveContext} />
      <DelegationRow startDate={values.startDate} endDate={values.endDate} />
    </RequestFormLayout>
  );
}
