import {useRef, useState} from 'react';
import {showErrorToast} from '../../utils/ui/toast';

/**
 * Wraps the async `action` of a button. Returns `[runAction, isRunning]`; a
 * second tap is ignored while it runs, and a failure shows a toast.
 */
export function useAction(action) {
  // State alone would let two taps within one render through.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
