import {useState} from 'react';
import {usePeopleSearch} from '../../hooks/people/usePeopleSearch';
import {OptionPicker} from '../forms/OptionPicker';

const NO_SUPERVISOR = {
  value: null,
  label: 'No supervisor',
  subtitle: 'HR approves their requests',
};

/** The `supervisorId` field of `form`, searched on the server. `person` is the one being edited. */
export function SupervisorPicker({form, person}) {
  const {list, search, setSearchText} = usePeopleSearch({active: true});
  const [selectedLabel, setSelectedLabel] = useState(
    person?.supervisorName ?? NO_SUPERVISOR.label,
  );
  const candidates = list.items
    .filter(({id}) => id !== person?.id)
    .map(({id, name, email}) => ({value: id, label: name, subtitle: email}));
  return (
    <OptionPicker
      form={form}
      name="supervisorId"
      label="Supervisor"
      options={
        list.data && !search ? [NO_SUPERVISOR, ...candidates] : candidates
      }
      valueText={selectedLabel}
      query={list}
      onSearch={setSearchText}
      onSelect={(supervisorId, {label}) => setSelectedLabel(label)}
    />
  );
}
