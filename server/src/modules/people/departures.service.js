// A person whose last day has passed is deactivated by the next request that
// concerns their company, before that request is served. Every service can
// therefore rely on `employee.active`, and no job has to run at midnight.
import {buildPersonChange} from '@tallyday/domain/people/personChanges';
import {lockCompany} from '../../lib/locks.js';
import {getCompanyZone} from '../../lib/timeZones.js';
import {findEmployeeActor} from '../access/actor.repository.js';
import {authorizeCaller} from '../access/caller.js';
import {
  findAccountDepartures,
  findNextLeaverId,
} from './departures.repository.js';
import {findPerson} from './people.repository.js';
import {savePersonChange} from './personChanges.service.js';

/** `company` has `timeZoneHistory` and `earliestLastDay`, as an actor does. */
export function hasDueDeparture({timeZoneHistory, earliestLastDay}, now) {
  return (
    earliestLastDay !== null &&
    earliestLastDay < getCompanyZone(timeZoneHistory).getDate(now)
  );
}

/** Returns false if no departure is due. */
async function completeNextDeparture(transaction, context, companyId) {
  const employeeId = await findNextLeaverId(transaction, companyId);
  const actor = await findEmployeeActor(transaction, employeeId);
  if (!actor || !hasDueDeparture(actor, context.now)) {
    return false;
  }
  const leaverContext = authorizeCaller(
    {...context, database: transaction, isAutomatic: true},
    actor,
    {isAdminRoute: false},
  );
  const previous = await findPerson(transaction, companyId, employeeId);
  const change = buildPersonChange(previous, {}, {today: leaverContext.today});
  await savePersonChange(transaction, leaverContext, change);
  return true;
}

export function completeDepartures(context, companyId) {
  return context.database.runTransaction(async transaction => {
    await lockCompany(transaction, companyId);
    let isDue = true;
    while (isDue) {
      isDue = await completeNextDeparture(transaction, context, companyId);
    }
  });
}

/** For a public route: completes the departures of the people who have `email`. */
export async function completeAccountDepartures(context, email) {
  const {database, now} = context;
  for (const company of await findAccountDepartures(database, email)) {
    if (hasDueDeparture(company, now)) {
      await completeDepartures(context, company.id);
    }
  }
}
