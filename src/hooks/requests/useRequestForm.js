import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {nanoid} from '@reduxjs/toolkit';
import {getFirstName} from '@tallyday/domain/common/format';
import {useEffect, useEffectEvent, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectOutboxEntries} from '../../store/outbox/outboxSlice';
import {useServices} from '../common/useServices';
import {useValidatedForm} from '../forms/useValidatedForm';

function describeStoredRequest(
  noun,
  {status, employeeId, approverId, approverName},
) {
  if (status === 'draft') {
    return 'Draft saved';
  }
  const recipient =
    approverId === employeeId ? 'your approvals' : getFirstName(approverName);
  return `${noun} sent to ${recipient}`;
}

/**
 * The form of the request type of `descriptor`, sent through the outbox. The
 * route's params may hold `initialFields` with an optional `draftId`, or the
 * `entryId` of a queued request.
 *
 * `getValues(fields)` returns the initial form values. `getSchema({isDraft})`
 * parses form values to the API's fields, with photos as `attachments`.
 */
export function useRequestForm({descriptor, getValues, getSchema}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {params = {}} = useRoute();
  const {outbox} = useServices();
  const [entryId] = useState(() => params.entryId ?? nanoid());
  const entry = useSelector(state =>
    selectOutboxEntries(state).find(({id}) => id === entryId),
  );
  const [{draftId, defaultValues}] = useState(() => ({
    draftId: entry?.draftId ?? params.draftId,
    defaultValues: getValues(
      entry
        ? {...entry.body, photos: entry.photos}
        : (params.initialFields ?? {}),
    ),
  }));

  function openList(body, message) {
    const listRoute = (!body.isDraft && descriptor.getListRoute?.(body)) || [
      'MyRequests',
      {},
    ];
    form.closeScreen(message, () => navigation.popTo(...listRoute));
  }

  const form = useValidatedForm({
    defaultValues,
    getSchema,
    async onSubmit({attachments: photos, ...fields}, {isDraft = false}) {
      const body = {...fields, type: descriptor.type, isDraft};
      const {status, error} = await outbox.submitEntry({
        id: entryId,
        kind: 'request',
        body,
        photos,
        draftId,
      });
      if (status === 'refused') {
        // The open form holds the contents, so the outbox need not.
        if (!entry && navigation.isFocused()) {
          await outbox.discardEntry(entryId);
        }
        throw error;
      }
      if (error) {
        throw new Error('No answer yet. It is saved on this phone.');
      }
      if (status === 'waiting') {
        openList(body, 'Saved. It is sent when you reconnect.');
      }
    },
  });

  const handleEntryStatus = useEffectEvent(status => {
    if (status === 'sent') {
      openList(
        entry.body,
        describeStoredRequest(descriptor.noun, entry.record),
      );
    } else if (status === 'refused') {
      form.showFieldErrors(entry.error.fields ?? {});
      // The "Not sent" banner already has this message.
      form.clearErrors('root');
    }
  });

  useEffect(() => {
    if (isFocused) {
      handleEntryStatus(entry?.status);
    }
  }, [entry?.status, isFocused]);

  return {
    ...form,
    entry,
    entryId,
    draftId,
    isPrefilled: Boolean(params.initialFields ?? params.entryId),
    isReadOnly: Boolean(entry) && entry.status !== 'refused',
  };
}
