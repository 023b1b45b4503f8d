import {useProfile} from '../../hooks/profile/useProfile';
import {REQUEST_DESCRIPTORS} from '../../utils/requests/requestDescriptors';
import {SegmentedControl} from '../ui/SegmentedControl';
import {ApproverFilter} from './ApproverFilter';

const SCOPE_OPTIONS = [
  {value: 'assigned', label: 'For me'},
  {value: 'company', label: 'Whole company'},
];

const getSegmentLabel = ({queueFilterLabel, filterLabel}) =>
  queueFilterLabel ?? filterLabel;

// A value is the comma-separated types of its segment.
const TYPE_OPTIONS = [...new Set(REQUEST_DESCRIPTORS.map(getSegmentLabel))]
  .filter(Boolean)
  .map(label => ({
    label,
    value: REQUEST_DESCRIPTORS.filter(item => getSegmentLabel(item) === label)
      .map(({type}) => type)
      .join(),
  }));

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
      <SegmentedControl
        label="Type"
        options={[
          {label: totalCount ? `All ${totalCount}` : 'All'},
          ...TYPE_OPTIONS,
        ]}
        value={type}
        onChange={value => onChange({type: value})}
      />
    </>
  );
}
