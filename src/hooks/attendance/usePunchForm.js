import {nanoid} from '@reduxjs/toolkit';
import {punchSchema} from '@tallyday/domain/attendance/punchInput';
import {formatInstantTime, getFirstName} from '@tallyday/domain/common/format';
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

// The screen waits this long for the server, and then says that the punch is saved on the phone.
const SEND_TIMEOUT_MS = 500;

function describeResult({kind, deviceTime}) {
  return `${describePunchKind(kind).resultLabel} at ${formatInstantTime(deviceTime)}`;
}

/**
 * Returns the `form` that queues a punch at `getCoordinates()` and returns to Home,
 * `todayState`, and the punch's `kind`: `chosenKind`, else the next one. They are frozen
 * from the tap, or the queued punch would turn "Clock in" into "Clock out" on screen.
 */
export function usePunchForm(getCoordinates, chosenKind) {
  const {outbox} = useServices();
  const {zone} = useCompanyClock();
  const currentState = useTodayState(useCachedQuery(accountEndpoints.getHome));
  const [frozenState, setFrozenState] = useState(null);
  const [entryId, setEntryId] = useState(() => nanoid());
  const todayState = frozenState ?? currentState;
  const kind = chosenKind ?? todayState.nextPunchKind;

  async function submitPunch({
    deviceTime,
    lat,
    lng,
    accuracyM,
    isMocked,
    note,
  }) {
    const body = {
      deviceTime: zone.formatInstant(deviceTime),
      kind,
      lat,
      lng,
      accuracyM,
      isMocked,
      note,
    };
    const entry = {
      id: entryId,
      kind: 'punch',
      body,
      photos: form.getValues('photos'),
    };
    const [{status, kind: entryKind, record, error}] = await Promise.all([
      outbox.submitEntry(entry, {timeoutMs: SEND_TIMEOUT_MS}),
      waitForDoubleTapWindow(),
    ]);
    if (status === 'refused') {
      // Reusing the id would replace the refused entry, and lose its time.
      setEntryId(nanoid());
      throw {fields: {punch: error.message}};
    }
    if (status === 'waiting') {
      return `${describeResult(body)}. Saved on this phone, waiting to send.`;
    }
    return entryKind === 'punch'
      ? describeResult(record)
      : `Your phone's clock is wrong, so this punch went to ${getFirstName(record.approverName)} for approval.`;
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
    todayState,
    kind,
  };
}
