import {useState} from 'react';
import {usePeopleSearch} from '../../hooks/people/usePeopleSearch';
import {OptionPicker} from '../forms/OptionPicker';

const NO_SUPERVISOR = {
  value: null,
  label: 'No supervisor',
  subtitle: 'HR approves their requests',
};

/**
 * A field of `form` that names a supervisor, searched on the server. `excludedId`
 * is the person being edited, and `initialName` names the stored value.
 */
export function SupervisorPicker({excludedId, initialName, ...pickerProps}) {
  const {list, search, setSearchText} = usePeopleSearch({active: true});
  const [selectedLabel, setSelectedLabel] = useState(
    initialName ?? NO_SUPERVISOR.label,
  );
  const candidates = list.items
    .filter(({id}) => id !== excludedId)
    .map(({id, name, email}) => ({value: id, label: name, subtitle: email}));
  return (
    <OptionPicker
      {...pickerProps}
      options={
        list.data && !search ? [NO_SUPERVISOR, ...candidates] : candidates
      }
      valueText={selectedLabel}
      query={list}
      onSearch={setSearchText}
      onSelect={(id, {label}) => setSelectedLabel(label)}
    />
  );
}

/** The `successorId` field of `form`, for a `person` who is leaving. */
export function SuccessorPicker({form, person}) {
  return (
    <SupervisorPicker
      form={form}
      name="successorId"
      label="Who takes their reports"
      hint="Their reports and pending approvals move when access ends."
      excludedId={person.id}
      initialName={person.successorName}
    />
  );
}
