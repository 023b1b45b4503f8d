import {REQUEST_TYPE_DETAILS} from '../../config/requestLabels';
import {SegmentedControl} from '../ui/SegmentedControl';

const TYPE_OPTIONS = Object.entries(REQUEST_TYPE_DETAILS).map(
  ([value, {label}]) => ({value, label}),
);

/** An undefined `type` means all. */
export function RequestTypeFilter({type, totalCount, onChange}) {
  const allOption = {
    value: undefined,
    label: totalCount ? `All ${totalCount}` : 'All',
  };
  return (
    <SegmentedControl
      label="Type"
      options={[allOption, ...TYPE_OPTIONS]}
      value={type}
      onChange={onChange}
    />
  );
}
