import {FeatherIcon} from '../ui/FeatherIcon';
import {ListRow} from '../ui/ListRow';

/** The `ListRow` that adds a row to its section. */
export function AddRow(rowProps) {
  return (
    <ListRow
      leading={<FeatherIcon name="plus" size={16} color="accent" />}
      titleColor="accent"
      hasChevron={false}
      {...rowProps}
    />
  );
}
