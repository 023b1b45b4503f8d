import {delegationSchema} from '@tallyday/domain/delegation/delegation';
import {useState} from 'react';
import {useAction} from '../../hooks/common/useAction';
import {useCachedList} from '../../hooks/common/useCachedQuery';
import {useSearchText} from '../../hooks/common/useSearchText';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {delegationEndpoints} from '../../services/delegation.service';
import {describeDelegation} from '../../utils/delegation/delegationText';
import {showSuccessToast} from '../../utils/ui/toast';
import {DateInput} from '../forms/DateInput';
import {FormSheet} from '../forms/FormSheet';
import {OptionPicker} from '../forms/OptionPicker';
import {AppText} from '../ui/AppText';
import {Banner} from '../ui/Banner';

function ColleaguePicker({form, initialName}) {
  const {search, setSearchText} = useSearchText();
  const list = useCachedList(delegationEndpoints.listColleagues, {search});
  const [selectedName, setSelectedName] = useState(initialName);
  return (
    <OptionPicker
      form={form}
      name="delegateId"
      label="Colleague"
      options={list.items.map(({id, name}) => ({value: id, label: name}))}
      valueText={selectedName}
      query={list}
      onSearch={setSearchText}
      onSelect={(id, {label}) => setSelectedName(label)}
    />
  );
}

/** Sets, changes or ends the caller's delegation. `range` is an optional `{startDate, endDate}` to propose. */
export function DelegationSheet({range, onClose}) {
  const {delegation} = useProfile();
  const {today} = useCompanyClock();
  const [putDelegation] = delegationEndpoints.setDelegation.useMutation();
  const [deleteDelegation] = delegationEndpoints.endDelegation.useMutation();
  const {startDate = today, endDate = today} = range ?? delegation ?? {};

  function closeSheet(message) {
    showSuccessToast(message);
    onClose();
  }

  const form = useValidatedForm({
    defaultValues: {
      delegateId: delegation?.delegateId ?? null,
      startDate,
      endDate,
    },
    schema: delegationSchema,
    onSubmit: value => putDelegation(value).unwrap(),
    onSuccess: ({delegateName}) => closeSheet(`Delegated to ${delegateName}`),
  });
  const [endDelegation, isEnding] = useAction(async () => {
    await deleteDelegation().unwrap();
    closeSheet('Delegation ended');
  });

  return (
    <FormSheet
      form={form}
      title="Delegate approvals"
      submitLabel="Save"
      onClose={onClose}>
      {delegation && (
        <Banner
          icon="user-check"
          title={describeDelegation(delegation, today)}
          message="Saving replaces this."
          action={{label: 'End', isDisabled: isEnding, onPress: endDelegation}}
        />
      )}
      <ColleaguePicker form={form} initialName={delegation?.delegateName} />
      <DateInput
        form={form}
        name="startDate"
        label="First day"
        minimum={today}
      />
      <DateInput form={form} name="endDate" label="Last day" minimum={today} />
      <AppText variant="detail">
        On these dates they can decide the requests that wait for you, except
        their own. They see nothing else, and you can still decide.
      </AppText>
    </FormSheet>
  );
}
