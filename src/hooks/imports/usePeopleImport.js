import {
  FILE_SIZE_MESSAGE,
  MAX_IMPORT_BYTES,
} from '@tallyday/domain/imports/peopleFile';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {invalidatePeople, sendPeopleFile} from '../../services/imports.service';
import {hideToast} from '../../utils/ui/toast';
import {useAction} from '../common/useAction';
import {useServices} from '../common/useServices';

/**
 * Leads from a picked `file` through its `preview`, or the `error` that replaces
 * it, to `isImported`. One step runs at a time.
 */
export function usePeopleImport() {
  const services = useServices();
  const dispatch = useDispatch();
  const [state, setState] = useState({});
  const [runStep, isBusy] = useAction(step => step());

  async function loadPreview(file, dateOrder) {
    if (file.size > MAX_IMPORT_BYTES) {
      setState({file, error: {statusCode: 413, message: FILE_SIZE_MESSAGE}});
      return;
    }
    setState({file, dateOrder});
    try {
      const params = {isDryRun: true, dateOrder};
      const preview = await sendPeopleFile(services, file, params);
      setState({file, dateOrder, preview});
    } catch (error) {
      setState({file, dateOrder, error: error.body ?? error});
    }
  }

  async function pickFile() {
    const file = await services.platform.documentPicker.pickSpreadsheet();
    if (file) {
      await loadPreview(file);
    }
  }

  async function importFile() {
    const {file, dateOrder} = state;
    hideToast();
    try {
      const preview = await sendPeopleFile(services, file, {dateOrder});
      setState({file, preview, isImported: true});
    } catch (error) {
      // Someone changed the company after the preview.
      if (error.body?.rows) {
        setState({
          ...state,
          preview: {...state.preview, rows: error.body.rows},
        });
      }
      throw error;
    } finally {
      // Also after a failure, because only the answer may have been lost.
      dispatch(invalidatePeople());
    }
  }

  return {
    ...state,
    isBusy,
    chooseFile: () => runStep(pickFile),
    previewFile: (dateOrder = state.dateOrder) =>
      runStep(() => loadPreview(state.file, dateOrder)),
    importFile: () => runStep(importFile),
  };
}
