import {useEffect, useState} from 'react';
import Toast from 'react-native-toast-message';
import {ToastHost} from './ToastHost';

/** The `ToastHost` of a screen or a sheet, which takes over the visible toast. */
export function NestedToastHost() {
  const [isPreviousHidden, setIsPreviousHidden] = useState(false);
  // `Toast.hide` reaches the previous host only until this one mounts.
  useEffect(() => {
    Toast.hide();
    setIsPreviousHidden(true);
  }, []);
  return isPreviousHidden && <ToastHost hasBottomInset={false} />;
}
