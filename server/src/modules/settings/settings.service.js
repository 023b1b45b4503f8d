import {listFieldChanges} from '@tallyday/domain/audit/fieldChanges';
import {
  createSettingsChangesSchema,
  DEFAULT_COMPANY_TERMS,
} from '@tallyday/domain/settings/settings';
import {removeTerm, summarizeChanges} from '@tallyday/domain/terms/termChanges';
import {createTerms, getTerm} from '@tallyday/domain/terms/terms';
import {publishChange} from '../../lib/changes.js';
import {parseInput, requireFound, ValidationError} from '../../lib/errors.js';
import {createId} from '../../lib/ids.js';
import {getCompanyZone} from '../../lib/timeZones.js';
import {recordAuditEvents} from '../audit/audit.repository.js';
import {findLatestLockedMonth} from '../terms/terms.repository.js';
import {changeCompanyTerms} from '../terms/terms.service.js';
import {findCompany, updateCompany} from './company.repository.js';
import {resolveCurrency, resolveTimeZone} from './locale.js';
import {
  checkDistanceUnitChange,
  saveMileageRate,
} from './mileageSettings.service.js';
import {presentSettings} from './settings.schemas.js';
import {checkCurrencyChange, checkWorkingTime} from './settingsChecks.js';

export function buildNewCompany(input, now) {
  return {
    id: createId(),
    name: input.companyName,
    ...resolveCurrency(input.currency),
    terms: createTerms({
      ...DEFAULT_COMPANY_TERMS,
      timeZone: resolveTimeZone(input.timeZone),
      workStart: input.workStart,
      workEnd: input.workEnd,
    }),
    createdAt: now,
  };
}

export async function getSettings({database, actor, today}) {
  const [company, latestLockedMonth] = await Promise.all([
    findCompany(database, actor.companyId),
    findLatestLockedMonth(database, actor.companyId),
  ]);
  return {...presentSettings(company, today), latestLockedMonth};
}

async function saveSettings(transaction, context, edit) {
  const {previous, company, termChanges} = edit;
  await checkWorkingTime(transaction, company, termChanges);
  const fieldChanges = [
    ...listFieldChanges(previous, company, [
      'name',
      'currency',
      'distanceUnit',
    ]),
    ...termChanges,
  ];
  const zone = getCompanyZone(company.terms.timeZone);
  const newContext = {...context, zone, today: zone.getDate(context.now)};
  if (fieldChanges.length > 0) {
    await updateCompany(transaction, company.id, company);
    await recordAuditEvents(transaction, context, [
      {action: 'changed', subjectType: 'settings', changes: fieldChanges},
    ]);
    await publishChange(transaction, newContext, 'settings', {
      previous,
      company,
      fieldChanges,
      ...summarizeChanges(fieldChanges),
    });
  }
  return getSettings(newContext);
}

/** Returns the `timeZone` of `input` if it is a new one, else undefined. */
function resolveNewTimeZone(terms, input, today) {
  const timeZone = input.timeZone && resolveTimeZone(input.timeZone);
  if (!timeZone || timeZone === getTerm(terms, 'timeZone', today)) {
    return undefined;
  }
  if (input.effectiveDate && input.effectiveDate !== today) {
    throw new ValidationError({
      effectiveDate:
        'A time zone changes from now. Save it without a date, on its own.',
    });
  }
  return timeZone;
}

export async function editSettings(transaction, context, body) {
  const previous = await findCompany(transaction, context.actor.companyId);
  const {name = previous.name, currency = previous.currency} = body;
  const isNewCurrency = currency !== previous.currency;
  const details = {
    ...previous,
    name,
    distanceUnit: body.distanceUnit ?? previous.distanceUnit,
    ...(isNewCurrency && resolveCurrency(currency)),
  };
  const input = parseInput(
    createSettingsChangesSchema(details.currencyDigits),
    body,
  );
  const {terms, fieldChanges: termChanges} = await changeCompanyTerms(
    transaction,
    context,
    previous.terms,
    {
      ...input,
      timeZone: resolveNewTimeZone(previous.terms, input, context.today),
    },
  );
  const company = {...details, terms};
  if (isNewCurrency) {
    await checkCurrencyChange(transaction, company);
  }
  if (company.distanceUnit !== previous.distanceUnit) {
    await checkDistanceUnitChange(transaction, company.id);
  }
  if (input.mileageRate !== undefined) {
    await saveMileageRate(transaction, context, input);
  }
  return saveSettings(transaction, context, {previous, company, termChanges});
}

export async function removeSettingsTerm(transaction, context, datedValue) {
  const previous = await findCompany(transaction, context.actor.companyId);
  const {terms, fieldChanges: termChanges} = requireFound(
    removeTerm(previous.terms, datedValue),
  );
  const company = {...previous, terms};
  return saveSettings(transaction, context, {previous, company, termChanges});
}
