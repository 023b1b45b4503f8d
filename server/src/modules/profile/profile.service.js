import {resolveScheduleHistory} from '@tallyday/domain/schedules/schedule';
import {listPermissions} from '../access/policy.js';
import {getPerson} from '../people/people.service.js';
import {findEntries} from '../settings/catalog.repository.js';
import {CATALOGS, presentEntry} from '../settings/catalogs.js';
import {findCompany} from '../settings/company.repository.js';
import {presentSettings} from '../settings/settings.schemas.js';

export async function getProfile(context) {
  const {database, actor, zone, now, today} = context;
  const [employee, company, ...catalogEntries] = await Promise.all([
    getPerson(context, actor.id),
    findCompany(database, actor.companyId),
    ...Object.entries(CATALOGS).map(async ([name, catalog]) => [
      name,
      (await findEntries(database, actor.companyId, catalog)).map(entry =>
        presentEntry(entry, today),
      ),
    ]),
  ]);
  const settings = presentSettings(company, today);
  return {
    employee,
    permissions: listPermissions(employee),
    scheduleHistory: resolveScheduleHistory(company.terms, employee.terms),
    company: {
      utcOffsetMinutes: zone.getOffsetMinutes(now),
      ...settings,
      createdAt: zone.formatInstant(settings.createdAt),
    },
    settings,
    ...Object.fromEntries(catalogEntries),
  };
}
