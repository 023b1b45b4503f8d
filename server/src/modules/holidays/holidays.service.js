import {getYear} from '@tallyday/domain/common/dates';
import {getTerm} from '@tallyday/domain/terms/terms';
import {ValidationError} from '../../lib/errors.js';
import {findEntries} from '../settings/catalog.repository.js';
import {addEntry} from '../settings/catalog.service.js';
import {CATALOGS} from '../settings/catalogs.js';
import {findCountryCode} from '../settings/locale.js';

/** `year` defaults to the current one, and `country` to that of the company's time zone. */
export async function listPublicHolidays({actor, today}, holidayPool, query) {
  const timeZone = getTerm(
    {timeZone: actor.timeZoneHistory},
    'timeZone',
    today,
  );
  const result = await holidayPool.runTask(actor.companyId, {
    year: query.year ?? getYear(today),
    country: query.country ?? findCountryCode(timeZone),
    region: query.region,
  });
  const unknownField = ['country', 'region'].find(
    field => query[field] && !result[field],
  );
  if (unknownField) {
    throw new ValidationError({
      [unknownField]: `Choose a ${unknownField} from the list.`,
    });
  }
  return result;
}

/** Skips each date that is already a holiday, so a repeat adds nothing. */
export async function addHolidays(transaction, context, holidays) {
  const catalog = CATALOGS.holidays;
  const entries = await findEntries(
    transaction,
    context.actor.companyId,
    catalog,
  );
  const dates = new Set(entries.map(({date}) => date));
  const items = [];
  for (const holiday of holidays) {
    if (!dates.has(holiday.date)) {
      dates.add(holiday.date);
      items.push(
        (await addEntry(transaction, context, catalog, holiday)).record,
      );
    }
  }
  return {items};
}
