import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {AppState} from 'react-native';

const UNDO_TIMEOUT_MS = 5000;

/**
 * `holdApproval(request)` calls `sendApproval(request)` exactly once, unless
 * `undoApproval(request)` comes first and returns true: after `UNDO_TIMEOUT_MS`,
 * or when the screen or the app loses focus. `heldRequest` is the latest held one.
 */
export function useUndoableApprovals(sendApproval) {
  const [entriesById] = useState(() => new Map());
  const [heldRequest, setHeldRequest] = useState();

  function removeEntry({id}) {
    clearTimeout(entriesById.get(id)?.timer);
    const wasHeld = entriesById.delete(id);
    setHeldRequest([...entriesById.values()].at(-1)?.request);
    return wasHeld;
  }

  function holdApproval(request) {
    removeEntry(request);
    const sendEntry = () => removeEntry(request) && sendApproval(request);
    const timer = setTimeout(sendEntry, UNDO_TIMEOUT_MS);
    entriesById.set(request.id, {request, sendEntry, timer});
    setHeldRequest(request);
  }

  useFocusEffect(
    useCallback(() => {
      const sendEntries = () => entriesById.forEach(entry => entry.sendEntry());
      const subscription = AppState.addEventListener('change', sendEntries);
      return () => {
        subscription.remove();
        sendEntries();
      };
    }, [entriesById]),
  );

  return {heldRequest, holdApproval, undoApproval: removeEntry};
}
