import {useServices} from '../../hooks/common/useServices';
import {requestEndpoints} from '../../services/requests.service';
import {ConfirmButton} from '../ui/ConfirmButton';

/** Discards the refused outbox entry of a request `form`, or deletes its draft. */
export function RemoveRequestButton({form}) {
  const {outbox} = useServices();
  const [deleteDraft] = requestEndpoints.deleteDraft.useMutation();

  if (form.entry?.status === 'refused') {
    return (
      <ConfirmButton
        label="Discard"
        icon="trash-2"
        title="Discard this request?"
        message="It was never sent, and is removed from this phone."
        onConfirm={() =>
          outbox
            .discardEntry(form.entryId)
            .then(() => form.closeScreen('Request discarded'))
        }
      />
    );
  }
  return form.draftId && !form.entry ? (
    <ConfirmButton
      label="Delete draft"
      icon="trash-2"
      title="Delete this draft?"
      message="This cannot be undone."
      onConfirm={() =>
        deleteDraft(form.draftId)
          .unwrap()
          .then(() => form.closeScreen('Draft deleted'))
      }
    />
  ) : null;
}
