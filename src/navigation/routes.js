import {adminRoutes} from './adminRoutes';
import {authRoutes} from './authRoutes';
import {employeeRoutes} from './employeeRoutes';
import {approvalRoutes, teamRoutes} from './supervisorRoutes';

const ROUTES_BY_PERMISSION = {
  decideRequests: approvalRoutes,
  viewTeam: teamRoutes,
  administer: adminRoutes,
};

/** Returns the screens by route name, the initial one first. `profile` is null when signed out. */
export function getRoutes(profile) {
  return profile
    ? Object.assign(
        {},
        employeeRoutes,
        ...profile.permissions.map(name => ROUTES_BY_PERMISSION[name]),
      )
    : authRoutes;
}
