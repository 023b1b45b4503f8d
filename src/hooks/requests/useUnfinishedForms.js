import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  closeOpenForm,
  removeOpenForm,
  selectOpenForms,
} from '../../store/openFormsSlice';
import {useAction} from '../common/useAction';
import {useServices} from '../common/useServices';
import {useProfile} from '../profile/useProfile';

const NO_FORMS = {};

/** Points each picked photo at its durable copy, and omits one that has none. */
async function restoreValues({values, fileNames}, fileStorage) {
  if (!values.attachments) {
    return values;
  }
  const photos = await Promise.all(
    values.attachments.map(async photo => {
      if (!photo.uri) {
        return photo;
      }
      const fileName = fileNames[photo.uri];
      const uri = fileName && (await fileStorage.getFileUri(fileName));
      return uri && {uri};
    }),
  );
  return {...values, attachments: photos.filter(Boolean)};
}

/** For the first screen of the stack: the caller's request `forms` that a restart interrupted. */
export function useUnfinishedForms() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {employee} = useProfile();
  const {fileStorage} = useServices().platform;
  // While this screen has the focus, no form is open above it.
  const isFocused = useIsFocused();
  const forms = useSelector(state =>
    isFocused ? selectOpenForms(state) : NO_FORMS,
  );

  useEffect(() => {
    for (const {entryId, values, fileNames} of Object.values(forms)) {
      if (!values) {
        Promise.allSettled(
          Object.values(fileNames).map(name => fileStorage.deleteFile(name)),
        );
        dispatch(removeOpenForm(entryId));
      }
    }
  }, [forms, fileStorage, dispatch]);

  const [resumeForm] = useAction(async form =>
    navigation.navigate('RequestForm', {
      ...form.params,
      restoredValues: await restoreValues(form, fileStorage),
    }),
  );

  return {
    forms: Object.values(forms).filter(
      ({employeeId, values}) => values && employeeId === employee.id,
    ),
    resumeForm,
    discardForm: form => dispatch(closeOpenForm(form.entryId)),
  };
}
