import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** Returns `{platform, httpClient, outbox}`. */
export function useServices() {
  return useContext(ServicesContext);
}
