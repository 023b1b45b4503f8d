import {createContext, useContext} from 'react';

export const IsPreloadedContext = createContext(false);

/** Whether the enclosing screen is mounted but not open yet, so it must not call the server or the device. */
export function useIsPreloaded() {
  return useContext(IsPreloadedContext);
}
