import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** Returns `{platform, httpClient, outbox, driveRecorder}`. */
export function useServices() {
  return useContext(ServicesContext);
}
