import {REQUEST_STATUS_LABELS} from '../../config/requestLabels';
import {ListRow} from '../ui/ListRow';
import {DiscardEntryAction} from './DiscardEntryAction';

/** The row of an `entry` that has no form to fix it in. Other props go to `ListRow`. */
export function DiscardableEntryRow({
  entry,
  discardTitle,
  discardMessage,
  ...rowProps
}) {
  return (
    <DiscardEntryAction
      entry={entry}
      title={discardTitle}
      message={discardMessage}>
      {onPress => (
        <ListRow
          {...rowProps}
          badges={entry.error && [{label: entry.error.message, tone: 'danger'}]}
          status={REQUEST_STATUS_LABELS[entry.status]}
          hasChevron={false}
          onPress={onPress}
        />
      )}
    </DiscardEntryAction>
  );
}
