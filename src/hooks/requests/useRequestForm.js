import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {isEntryEditable} from '../../store/outbox/entryState';
import {describeRecipient} from '../../utils/requests/requestRecipient';
import {showErrorToast} from '../../utils/ui/toast';
import {useServices} from '../common/useServices';
import {useValidatedForm} from '../forms/useValidatedForm';
import {useFormBackup} from './useFormBackup';
import {useFormEntry} from './useFormEntry';

// How long the form waits for the server before it says that the request is saved.
const OUTCOME_TIMEOUT_MS = 2000;

// The outbox deletes such a photo's file with its entry.
function hasQueuedPhoto({photos = []}) {
  return photos.some(photo => photo.fileName);
}

/**
 * The form of the request type of `descriptor`, sent through the outbox. The
 * route's params may hold `initialFields` with an optional `draftId`, the `entryId`
 * of a queued request, and the `restoredValues` of a form that a restart interrupted.
 *
 * `getValues(fields)` returns the initial form values. `getSchema({isDraft})`
 * parses form values to the API's fields, with photos as `attachments`.
 * `describeSubmission(record)` may return a sentence to add to the confirmation.
 */
export function useRequestForm({
  descriptor,
  getValues,
  getSchema,
  describeSubmission,
}) {
  const navigation = useNavigation();
  const {params} = useRoute();
  const {outbox} = useServices();
  const {entryId, entry, draftId} = useFormEntry();
  const formState = {
    entryId,
    draftId,
    isRestored: Boolean(params.restoredValues),
    isReadOnly: Boolean(entry) && !isEntryEditable(entry),
  };
  // A refused entry that this form itself sent need not outlive the form.
  const [isRefusedEntryTemporary] = useState(
    !formState.isReadOnly && entry?.status !== 'refused',
  );
  const [initialFields] = useState(() =>
    entry
      ? {...entry.body, photos: entry.photos}
      : (params.initialFields ?? {}),
  );
  const {sourceRequestId} = initialFields;
  const [defaultValues] = useState(() => ({
    ...getValues(initialFields),
    ...params.restoredValues,
  }));

  /** Queues the next revision of the form's entry, and throws if the server refuses it at once. */
  async function submitRevision(revision) {
    const outcome = await outbox.submitEntry(
      {...revision, id: entryId, draftId},
      {timeoutMs: OUTCOME_TIMEOUT_MS},
    );
    if (outcome.status === 'refused') {
      // The open form holds the contents, so the outbox need not.
      if (
        isRefusedEntryTemporary &&
        navigation.isFocused() &&
        !hasQueuedPhoto(revision)
      ) {
        await outbox.discardEntry(entryId);
      }
      throw outcome.error;
    }
    return outcome;
  }

  function closeScreen(message, leaveScreen) {
    dropBackup();
    form.closeScreen(message, leaveScreen);
  }

  function openList(body, message) {
    const listRoute = (!body.isDraft && descriptor.getListRoute?.(body)) || [
      'MyRequests',
      {},
    ];
    closeScreen(message, () => navigation.popTo(...listRoute));
  }

  const form = useValidatedForm({
    defaultValues,
    getSchema,
    async onSubmit({attachments: photos, ...fields}, {isDraft = false}) {
      const body = {...fields, type: descriptor.type, isDraft, sourceRequestId};
      const {status, error, isSending} = await submitRevision({
        kind: 'request',
        body,
        photos,
      });
      if (isDraft) {
        openList(
          body,
          status === 'sent' ? 'Draft saved' : 'Draft saved on this phone',
        );
      } else if (error || isSending) {
        // No field has an error: the form stays open, and its banner says that it is saved.
        throw {fields: {}};
      } else if (status === 'waiting') {
        openList(body, 'Saved. It is sent when you reconnect.');
      }
    },
  });
  const dropBackup = useFormBackup(form, formState);

  const handleEntryStatus = useEffectEvent(status => {
    if (status === 'sent' && formState.isReadOnly) {
      const sentences = [
        describeRecipient(descriptor.noun, entry.record),
        describeSubmission?.(entry.record),
      ];
      openList(entry.body, sentences.filter(Boolean).join('. '));
    } else if (status === 'refused') {
      form.showFieldErrors(entry.error.fields ?? {});
      // The "Not sent" banner already has this message.
      form.clearErrors('root');
    }
  });

  // A listener, because `useIsFocused` would render the whole form as it opens.
  useEffect(() => {
    const handleFocus = () => handleEntryStatus(entry?.status);
    if (navigation.isFocused()) {
      handleFocus();
    }
    return navigation.addListener('focus', handleFocus);
  }, [entry?.status, entry?.revision, navigation]);

  return {
    ...form,
    ...formState,
    entry,
    sourceRequestId,
    isPrefilled: Boolean(params.initialFields ?? params.entryId),
    closeScreen,
    onDiscard() {
      dropBackup();
      if (isRefusedEntryTemporary && entry?.status === 'refused') {
        outbox.discardEntry(entryId).catch(showErrorToast);
      }
    },
    async deleteDraft() {
      await submitRevision({
        kind: 'draftDeletion',
        body: {type: descriptor.type},
      });
      closeScreen('Draft deleted');
    },
  };
}
