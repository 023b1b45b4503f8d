// A person whose access has run out is deactivated by the next request that
// concerns their company, before that request is served. Every service can
// therefore rely on `employee.active`, and no job has to run at midnight.
import {hasAccessAt} from '@tallyday/domain/people/access';
import {buildDeparture} from '@tallyday/domain/people/personChanges';
import {lockCompany} from '../../lib/locks.js';
import {getCompanyZone} from '../../lib/timeZones.js';
import {findEmployeeActor} from '../access/actor.repository.js';
import {authorizeCaller} from '../access/caller.js';
import {findAccountDepartures, findLeavers} from './departures.repository.js';
import {findPerson} from './people.repository.js';
import {savePersonChange} from './personChanges.service.js';

/**
 * Whether `completeDepartures` must run, which still spares someone in their last
 * shift. `company` has `timeZoneHistory` and `earliestLastDay`, as an actor does.
 */
export function hasDueDeparture({timeZoneHistory, earliestLastDay}, now) {
  return (
    earliestLastDay !== null &&
    earliestLastDay < getCompanyZone(timeZoneHistory).getDate(now)
  );
}

async function listDueLeavers(database, companyId, now) {
  return (await findLeavers(database, companyId, now)).filter(
    ({companyTerms, ...person}) =>
      !hasAccessAt(
        person,
        {companyTerms, zone: getCompanyZone(companyTerms.timeZone)},
        now,
      ),
  );
}

async function completeDeparture(transaction, context, employeeId) {
  const actor = await findEmployeeActor(transaction, employeeId);
  const leaverContext = authorizeCaller(
    {...context, database: transaction, isAutomatic: true},
    actor,
    {isAdminRoute: false},
  );
  const previous = await findPerson(transaction, actor.companyId, employeeId);
  await savePersonChange(transaction, leaverContext, buildDeparture(previous));
}

export async function completeDepartures(context, companyId) {
  const {now} = context;
  const database = context.database.getCompanyShare(companyId);
  // Every request comes here during a last shift, and must not lock the company.
  if ((await listDueLeavers(database, companyId, now)).length === 0) {
    return;
  }
  await database.runCompanyTransaction(async transaction => {
    await lockCompany(transaction, companyId);
    for (const {id} of await listDueLeavers(transaction, companyId, now)) {
      await completeDeparture(transaction, context, id);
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
