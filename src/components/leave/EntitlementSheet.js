import {formatCount} from '@tallyday/domain/common/format';
import {leaveEntitlementSchema} from '@tallyday/domain/leave/leave';
import {LEAVE_DAY_DIGITS} from '@tallyday/domain/settings/settings';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {peopleEndpoints} from '../../services/people.service';
import {
  formatDecimalInput,
  withDecimalFields,
} from '../../utils/forms/formValues';
import {showSuccessToast} from '../../utils/ui/toast';
import {DecimalInput} from '../forms/DecimalInput';
import {FormSheet} from '../forms/FormSheet';

/** Edits `balance.entitled`. */
export function EntitlementSheet({employeeId, balance, onClose}) {
  const {leaveTypeId, name, year, entitled, defaultEntitled} = balance;
  const [setEntitlement] = peopleEndpoints.setLeaveEntitlement.useMutation();
  const form = useValidatedForm({
    defaultValues: {leaveTypeId, year, entitled: formatDecimalInput(entitled)},
    schema: withDecimalFields(leaveEntitlementSchema, {
      entitled: LEAVE_DAY_DIGITS,
    }),
    async onSubmit(entitlement) {
      // Sending an unchanged value would turn the default into an override.
      if (entitlement.entitled !== entitled) {
        await setEntitlement({employeeId, ...entitlement}).unwrap();
      }
    },
    onSuccess() {
      onClose();
      showSuccessToast('Entitlement saved');
    },
  });
  return (
    <FormSheet form={form} title={name} submitLabel="Save" onClose={onClose}>
      <DecimalInput
        form={form}
        name="entitled"
        label={`Days in ${year}`}
        unit="days"
        hint={
          defaultEntitled === null
            ? 'Leave empty for no limit.'
            : `Leave empty for the company’s ${formatCount(defaultEntitled, 'day')}.`
        }
      />
    </FormSheet>
  );
}
