import {useIsNarrow} from '../../hooks/ui/useIsNarrow';
import {REQUEST_DESCRIPTORS} from '../../utils/requests/requestDescriptors';
import {SegmentedControl} from '../ui/SegmentedControl';
import {Stack} from '../ui/Stack';
import {FilterButton} from './FilterButton';

const TYPE_OPTIONS = REQUEST_DESCRIPTORS.filter(
  ({filterLabel}) => filterLabel,
).map(({type, filterLabel}) => ({value: type, label: filterLabel}));

const MIN_TAB_WIDTH = 60;

/** A tab for each type, or a button where the tabs do not fit. An undefined `type` means all. */
export function RequestTypeFilter({type = null, onChange}) {
  const isNarrow = useIsNarrow((TYPE_OPTIONS.length + 1) * MIN_TAB_WIDTH);
  const filterProps = {
    label: 'Type',
    options: [
      {value: null, label: isNarrow ? 'Any type' : 'All'},
      ...TYPE_OPTIONS,
    ],
    value: type,
    onChange: value => onChange(value ?? undefined),
  };
  return isNarrow ? (
    <Stack isRow>
      <FilterButton {...filterProps} />
    </Stack>
  ) : (
    <SegmentedControl {...filterProps} />
  );
}
