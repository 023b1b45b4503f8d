import {useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useDispatch} from 'react-redux';
import {
  addOpenFormFile,
  closeOpenForm,
  saveOpenForm,
} from '../../store/openFormsSlice';
import {useServices} from '../common/useServices';
import {useProfile} from '../profile/useProfile';

/**
 * Stores the unsaved input of a request `form`, because Android may kill the app
 * while the camera is open. Returns the function that drops that backup.
 */
export function useFormBackup(
  form,
  {entryId, draftId, isRestored, isReadOnly},
) {
  const dispatch = useDispatch();
  const {params} = useRoute();
  const {employee} = useProfile();
  const {fileStorage} = useServices().platform;
  const values = useWatch({control: form.control});
  const {isDirty} = useFormState({control: form.control});
  const [copiedUris] = useState(() => new Set());
  const hasUnsavedInput = (isDirty || isRestored) && !isReadOnly;
  const dropBackup = () => dispatch(closeOpenForm(entryId));

  function copyPhoto({uri}) {
    if (uri && !copiedUris.has(uri)) {
      copiedUris.add(uri);
      fileStorage.storeFile(uri).then(
        fileName => dispatch(addOpenFormFile({entryId, uri, fileName})),
        () => copiedUris.delete(uri),
      );
    }
  }

  const updateBackup = useEffectEvent(() => {
    if (!hasUnsavedInput || form.isCompleteRef.current) {
      dropBackup();
      return;
    }
    dispatch(
      saveOpenForm({
        entryId,
        employeeId: employee.id,
        // A copy, because the store freezes what the form goes on to mutate.
        ...JSON.parse(
          JSON.stringify({params: {...params, entryId, draftId}, values}),
        ),
      }),
    );
    values.attachments?.forEach(copyPhoto);
  });

  useEffect(() => updateBackup(), [values, hasUnsavedInput, draftId]);

  return dropBackup;
}
