import {createContext, useContext} from 'react';
import {accountEndpoints} from '../../services/account.service';
import {useCachedQuery} from '../common/useCachedQuery';

export const ProfileContext = createContext(null);

/** Returns the response of `/me`, which every signed-in screen can rely on. */
export function useProfile() {
  return useContext(ProfileContext);
}

/** Like `useProfile`, and refetches it on focus: HR may have changed a setting. */
export function useRefreshedProfile() {
  useCachedQuery(accountEndpoints.getProfile);
  return useProfile();
}
