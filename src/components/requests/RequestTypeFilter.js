import {REQUEST_DESCRIPTORS} from '../../utils/requests/requestDescriptors';
import {SegmentedControl} from '../ui/SegmentedControl';

const TYPE_OPTIONS = REQUEST_DESCRIPTORS.filter(
  ({filterLabel}) => filterLabel,
).map(({type, filterLabel}) => ({value: type, label: filterLabel}));

/** An undefined `type` means all. */
export function RequestTypeFilter({type, onChange}) {
  return (
    <SegmentedControl
      label="Type"
      options={[{value: undefined, label: 'All'}, ...TYPE_OPTIONS]}
      value={type}
      onChange={onChange}
    />
  );
}
