import {useProfile} from '../../hooks/profile/useProfile';
import {RequestTypeFilter} from '../requests/RequestTypeFilter';
import {SegmentedControl} from '../ui/SegmentedControl';
import {ApproverFilter} from './ApproverFilter';

const SCOPE_OPTIONS = [
  {value: 'assigned', label: 'For me'},
  {value: 'company', label: 'Whole company'},
];

/** `onChange` gets the changed ones of `scope`, `approver` and `type`. */
export function QueueFilters({scope, approver, type, totalCount, onChange}) {
  const {permissions} = useProfile();
  return (
    <>
      {permissions.includes('administer') && (
        <SegmentedControl
          label="Queue"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={value => onChange({scope: value, approver: undefined})}
        />
      )}
      {scope === 'company' && (
        <ApproverFilter
          approver={approver}
          onChange={value => onChange({approver: value})}
        />
      )}
      <RequestTypeFilter
        type={type}
        totalCount={totalCount}
        onChange={value => onChange({type: value})}
      />
    </>
  );
}
