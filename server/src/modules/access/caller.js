import {mergeObjects} from '@tallyday/domain/common/collections';
import {UnauthenticatedError} from '../../lib/errors.js';
import {getCompanyZone} from '../../lib/timeZones.js';
import {assertAdministrator} from './policy.js';

/**
 * Returns `context` with `actor`, the company's `zone`, and `today` in it.
 * Throws a 401 if `actor` is null, and a 403 if the route is not theirs to call.
 */
export function authorizeCaller(context, actor, {isAdminRoute}) {
  if (!actor) {
    throw new UnauthenticatedError();
  }
  if (isAdminRoute) {
    assertAdministrator(actor);
  }
  const zone = getCompanyZone(actor.timeZoneHistory);
  const today = zone.getDate(context.now);
  return mergeObjects(context, {isAdminRoute, actor, zone, today});
}
