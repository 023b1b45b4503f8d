import {getYear} from '@tallyday/domain/common/dates';
import {formatCount} from '@tallyday/domain/common/format';
import {getBookableDays} from '@tallyday/domain/leave/balances';
import {formatPossessive} from '@tallyday/domain/leave/leave';
import {getTerm} from '@tallyday/domain/terms/terms';
import {useProfile} from '../../hooks/profile/useProfile';
import {joinDetails} from '../../utils/common/text';
import {FormInput} from '../forms/FormInput';
import {CatalogPicker} from '../requests/CatalogPicker';
import {LeaveDateFields} from './LeaveDateFields';
import {LeavePhotoField} from './LeavePhotoField';

function buildTypeOption({id, name, terms}, date, {balances, ownerName}) {
  const balance = balances.find(
    item => item.leaveTypeId === id && item.year === getYear(date),
  );
  const daysLeft = balance ? getBookableDays(balance) : null;
  return {
    value: id,
    label: name,
    subtitle: joinDetails(
      daysLeft !== null && `${formatCount(daysLeft, 'day')} left`,
      !getTerm(terms, 'isPaid', date) &&
        `Deducted from ${formatPossessive(ownerName)} pay`,
    ),
  };
}

/** The inputs of a leave form. `leaveContext` is that of `findLeaveErrors`. */
export function LeaveFields({form, values, leaveContext}) {
  const {leaveTypes} = useProfile();
  const options = leaveTypes.map(type =>
    buildTypeOption(type, values.startDate, leaveContext),
  );
  return (
    <>
      <CatalogPicker
        form={form}
        name="leaveTypeId"
        label="Leave type"
        noun="leave type"
        catalog="leaveTypes"
        options={options}
      />
      <LeaveDateFields
        form={form}
        values={values}
        allowHalfDay={leaveContext.leaveType?.allowHalfDay}
      />
      <FormInput
        form={form}
        name="reason"
        label="Reason (optional)"
        multiline
      />
      <LeavePhotoField
        form={form}
        photoCount={leaveContext.attachmentCount}
        isRequired={leaveContext.leaveType?.requiresAttachment}
      />
    </>
  );
}
