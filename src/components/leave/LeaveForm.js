import {useWatch} from 'react-hook-form';
import {useOwnLeaveFacts} from '../../hooks/leave/useOwnLeaveFacts';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useRefreshedProfile} from '../../hooks/profile/useProfile';
import {useRequestForm} from '../../hooks/requests/useRequestForm';
import {describeLeaveTotal} from '../../utils/leave/leavePreview';
import {
  createLeaveFormSchema,
  getLeaveValues,
  getValueFacts,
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
    getSchema: options => createLeaveFormSchema(facts, options),
  });
  const values = useWatch({control: form.control});
  const facts = {
    ...useOwnLeaveFacts(values),
    ...getValueFacts(values, leaveTypes),
  };
  return (
    <RequestFormLayout
      form={form}
      title="Apply for leave"
      {...describeLeaveTotal(values, facts)}>
      <LeaveFields form={form} values={values} facts={facts} />
      <DelegationRow startDate={values.startDate} endDate={values.endDate} />
    </RequestFormLayout>
  );
}
