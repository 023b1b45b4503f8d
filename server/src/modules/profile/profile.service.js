import {resolveScheduleHistory} from '@tallyday/domain/schedules/schedule';
import {listPermissions} from '../access/policy.js';
import {findReminderSetting} from '../approvals/reminders.repository.js';
import {getDelegations} from '../delegation/delegation.service.js';
import {getPerson} from '../people/people.service.js';
import {findEntries} from '../settings/catalog.repository.js';
import {CATALOGS, presentEntry} from '../settings/catalogs.js';
import {getSettings} from '../settings/settings.service.js';

export async function getProfile(context) {
  const {database, actor, zone, now, today} = context;
  const [
    employee,
    settings,
    delegations,
    approvalReminders,
    ...catalogEntries
  ] = await Promise.all([
    getPerson(context, actor.id),
    getSettings(context),
    getDelegations(context),
    findReminderSetting(database, actor),
    ...Object.entries(CATALOGS).map(async ([name, catalog]) => [
      name,
      (await findEntries(database, actor.companyId, catalog)).map(entry =>
        presentEntry(entry, today),
      ),
    ]),
  ]);
  return {
    employee,
    permissions: listPermissions(context, employee),
    ...delegations,
    approvalReminders,
    scheduleHistory: resolveScheduleHistory(settings.terms, employee.terms),
    company: {
      utcOffsetMinutes: zone.getOffsetMinutes(now),
      ...settings,
      createdAt: zone.formatInstant(settings.createdAt),
    },
    settings,
    ...Object.fromEntries(catalogEntries),
  };
}
