import {removeOpenForm, selectOpenForms} from '../openFormsSlice';
import {setPendingDeletion} from './accountDeletionSlice';

/** Removes what the phone keeps of a signed-out employee: their outbox, drive and open forms, with the photos. */
export async function eraseEmployeeData(
  {store, outbox, driveRecorder, platform},
  employeeId,
) {
  const forms = Object.values(selectOpenForms(store.getState())).filter(
    form => form.employeeId === employeeId,
  );
  await Promise.all([
    outbox.eraseEntries(employeeId),
    driveRecorder.eraseDrive(employeeId),
    Promise.allSettled(
      forms
        .flatMap(form => Object.values(form.fileNames))
        .map(fileName => platform.fileStorage.deleteFile(fileName)),
    ),
  ]);
  forms.forEach(({entryId}) => store.dispatch(removeOpenForm(entryId)));
  store.dispatch(setPendingDeletion(null));
}
