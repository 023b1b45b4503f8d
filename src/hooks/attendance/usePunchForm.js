import {nanoid} from '@reduxjs/toolkit';
import {punchSchema} from '@tallyday/domain/attendance/punchInput';
import {formatInstantTime} from '@tallyday/domain/common/format';
import {useState} from 'react';
import {z} from 'zod';
import {accountEndpoints} from '../../services/account.service';
import {describePunchKind} from '../../utils/attendance/attendanceLabels';
import {waitForDoubleTapWindow} from '../../utils/common/doubleTap';
import {useCachedQuery} from '../common/useCachedQuery';
import {useCompanyClock} from '../profile/useCompanyClock';
import {useServices} from '../common/useServices';
import {useTodayState} from './useTodayState';
import {useValidatedForm} from '../forms/useValidatedForm';

function describeResult({kind, deviceTime}) {
  return `${describePunchKind(kind).resultLabel} at ${formatInstantTime(deviceTime)}`;
}

/**
 * Returns the `form` that queues a punch at `getCoordinates()` and returns to
 * Home, its outbox `entryId`, and `todayState`. That state is frozen from the
 * tap, or the queued punch would turn "Clock in" into "Clock out" on screen.
 */
export function usePunchForm(getCoordinates) {
  const {outbox} = useServices();
  const {zone} = useCompanyClock();
  const currentState = useTodayState(useCachedQuery(accountEndpoints.getHome));
  const [frozenState, setFrozenState] = useState(null);
  const [entryId, setEntryId] = useState(() => nanoid());

  async function submitPunch({deviceTime, lat, lng, note}) {
    const body = {deviceTime: zone.formatInstant(deviceTime), lat, lng, note};
    const [{status, record, error}] = await Promise.all([
      outbox.submitEntry({
        id: entryId,
        kind: 'punch',
        body,
        photos: form.getValues('photos'),
      }),
      waitForDoubleTapWindow(),
    ]);
    if (status === 'refused') {
      // Reusing the id would replace the refused entry, and lose its time.
      setEntryId(nanoid());
      throw {fields: {punch: error.message}};
    }
    return status === 'sent'
      ? describeResult(record)
      : `${describeResult({...body, kind: currentState.nextPunchKind})}. Saved on this phone, waiting to send.`;
  }

  const form = useValidatedForm({
    defaultValues: {note: '', photos: []},
    schema: z.preprocess(
      ({note}) => ({
        deviceTime: new Date().toISOString(),
        ...getCoordinates(),
        note,
      }),
      punchSchema,
    ),
    onSubmit(punch) {
      setFrozenState(currentState);
      return submitPunch(punch).catch(error => {
        setFrozenState(null);
        throw error;
      });
    },
    onSuccess: message => form.closeScreen(message),
  });

  return {
    form: {...form, isReadOnly: frozenState !== null},
    entryId,
    todayState: frozenState ?? currentState,
  };
}
