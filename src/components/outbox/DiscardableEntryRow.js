import {useState} from 'react';
import {REQUEST_STATUS_LABELS} from '../../config/requestLabels';
import {useServices} from '../../hooks/common/useServices';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {ListRow} from '../ui/ListRow';

/** The row of an `entry` that has no form to fix it in. Once refused, a tap offers to discard it. */
export function DiscardableEntryRow({
  entry,
  discardTitle,
  discardMessage,
  ...rowProps
}) {
  const {outbox} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        badges={entry.error && [{label: entry.error.message, tone: 'danger'}]}
        status={REQUEST_STATUS_LABELS[entry.status]}
        hasChevron={false}
        onPress={entry.error && (() => setIsConfirming(true))}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={discardTitle}
          message={discardMessage}
          confirmLabel="Discard"
          onConfirm={() => outbox.discardEntry(entry.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
