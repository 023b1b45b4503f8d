import {
  describeEntryStatus,
  listEntryBadges,
} from '../../utils/outbox/entryText';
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
          badges={listEntryBadges(entry)}
          status={describeEntryStatus(entry)}
          hasChevron={false}
          onPress={onPress}
        />
      )}
    </DiscardEntryAction>
  );
}
