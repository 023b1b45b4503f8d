import {useState} from 'react';
import {useServices} from '../../hooks/common/useServices';
import {isEntryDiscardable} from '../../store/outbox/entryState';
import {ConfirmSheet} from '../ui/ConfirmSheet';

/** Renders `children(onPress)`. `onPress` offers to discard `entry`, and is undefined until it is refused or failing. */
export function DiscardEntryAction({entry, title, message, children}) {
  const {outbox} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {children(
        isEntryDiscardable(entry) ? () => setIsConfirming(true) : undefined,
      )}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={title}
          message={message}
          confirmLabel="Discard"
          onConfirm={() => outbox.discardEntry(entry.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
