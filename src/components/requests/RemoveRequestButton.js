import {useServices} from '../../hooks/common/useServices';
import {isEntryDiscardable} from '../../store/outbox/entryState';
import {describeRequestDiscard} from '../../utils/outbox/entryText';
import {ConfirmButton} from '../ui/ConfirmButton';

/** Discards the refused or failing outbox entry of a request `form`, or deletes its draft. */
export function RemoveRequestButton({form}) {
  const {outbox} = useServices();
  const {entry, draftId, isReadOnly} = form;

  if (entry && isEntryDiscardable(entry)) {
    const {title, message, resultMessage} = describeRequestDiscard(entry);
    return (
      <ConfirmButton
        key="discard"
        label="Discard"
        icon="trash-2"
        title={title}
        message={message}
        onConfirm={() =>
          outbox
            .discardEntry(entry.id)
            .then(() => form.closeScreen(resultMessage))
        }
      />
    );
  }
  return (draftId || entry) && !isReadOnly ? (
    <ConfirmButton
      label="Delete draft"
      icon="trash-2"
      title="Delete this draft?"
      message="This cannot be undone."
      onConfirm={form.deleteDraft}
    />
  ) : null;
}
