import {nanoid} from '@reduxjs/toolkit';
import {useState} from 'react';
import {FormEntryIdContext} from '../../hooks/requests/useFormEntry';
import {getRequestDescriptor} from '../../utils/requests/requestDescriptors';

/** The form of the route's `type`. `useRequestForm` reads the other params. */
export function RequestFormScreen({route}) {
  const [newEntryId] = useState(() => nanoid());
  const {type, entryId = newEntryId} = route.params;
  const descriptor = getRequestDescriptor(type);
  return (
    <FormEntryIdContext value={entryId}>
      <descriptor.Form key={entryId} descriptor={descriptor} />
    </FormEntryIdContext>
  );
}
