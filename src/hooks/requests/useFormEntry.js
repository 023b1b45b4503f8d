import {useRoute} from '@react-navigation/native';
import {createContext, useContext, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectOutboxEntries} from '../../store/outbox/outboxSlice';

export const FormEntryIdContext = createContext(null);

/** Returns the outbox entry id of the enclosing request form, or null outside one. */
export function useFormEntryId() {
  return useContext(FormEntryIdContext);
}

/** Returns a request form's `entryId`, and its outbox `entry` and the server's `draftId` once they exist. */
export function useFormEntry() {
  const {params} = useRoute();
  const entryId = useFormEntryId();
  const entry = useSelector(state =>
    selectOutboxEntries(state).find(({id}) => id === entryId),
  );
  // Held in state, because the outbox drops a sent entry after later ones.
  const [draftId, setDraftId] = useState(params.draftId);
  const entryDraftId = entry?.record?.id ?? entry?.draftId;
  if (entryDraftId && entryDraftId !== draftId) {
    setDraftId(entryDraftId);
  }
  return {entryId, entry, draftId};
}
