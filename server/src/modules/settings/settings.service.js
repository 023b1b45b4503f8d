import {
  applyScheduleOverride,
  hasWorkingTime,
  recordScheduleChange,
} from '@tallyday/domain/schedules/schedule';
import {createSettingsChangesSchema} from '@tallyday/domain/settings/settings';
import {publishChange} from '../../lib/changes.js';
import {parseInput, ValidationError} from '../../lib/errors.js';
import {createId} from '../../lib/ids.js';
import {getZone} from '../../lib/timeZones.js';
import {
  findCompany,
  findCurrencyUsage,
  findCurrentScheduleOverrides,
  updateCompany,
} from './company.repository.js';
import {resolveCurrency, resolveTimeZone} from './locale.js';
import {presentSettings} from './settings.schemas.js';

const DEFAULT_WORK_DAYS = [1, 2, 3, 4, 5];
const DEFAULT_GRACE_MINUTES = 10;

export function buildNewCompany(input, now) {
  const timeZone = resolveTimeZone(input.timeZone);
  return {
    id: createId(),
    name: input.companyName,
    ...resolveCurrency(input.currency),
    timeZone,
    schedules: [
      {
        effectiveDate: getZone(timeZone).getDate(now),
        workStart: input.workStart,
        workEnd: input.workEnd,
        workDays: DEFAULT_WORK_DAYS,
        graceMinutes: DEFAULT_GRACE_MINUTES,
      },
    ],
    createdAt: now,
  };
}

async function checkCurrencyChange(transaction, company) {
  const {isCurrencyLocked, fractionDigits} = await findCurrencyUsage(
    transaction,
    company.id,
  );
  if (isCurrencyLocked) {
    throw new ValidationError({
      currency:
        'The currency is fixed once a claim, a trip or a pay run exists.',
    });
  }
  if (fractionDigits > company.currencyDigits) {
    throw new ValidationError({
      currency: `A salary, allowance or claim cap has more decimals than ${company.currency} uses. Round it first.`,
    });
  }
}

async function checkWorkingTime(transaction, company, changes) {
  if (company.workStart === company.workEnd) {
    throw new ValidationError({
      workEnd: 'Choose an end that differs from the start.',
    });
  }
  const overrides = await findCurrentScheduleOverrides(transaction, company.id);
  const schedules = [
    company,
    ...overrides.map(override => applyScheduleOverride(company, override)),
  ];
  if (
    !schedules.every(schedule => hasWorkingTime(schedule, company.breakMinutes))
  ) {
    throw new ValidationError({
      [changes.breakMinutes ? 'breakMinutes' : 'workEnd']:
        'This leaves someone no working time between their start, break and end.',
    });
  }
}

export async function getSettings({database, actor}) {
  return presentSettings(await findCompany(database, actor.companyId));
}

export async function editSettings(transaction, context, changes) {
  const {actor, now} = context;
  const previous = presentSettings(
    await findCompany(transaction, actor.companyId),
  );
  const company = {...previous, ...changes};
  company.timeZone = resolveTimeZone(company.timeZone);
  if (company.currency !== previous.currency) {
    Object.assign(company, resolveCurrency(company.currency));
    await checkCurrencyChange(transaction, company);
  }
  parseInput(createSettingsChangesSchema(company.currencyDigits), company);
  await checkWorkingTime(transaction, company, changes);
  const {workStart, workEnd, workDays, graceMinutes} = company;
  company.schedules = recordScheduleChange(previous.schedules, {
    effectiveDate: getZone(company.timeZone).getDate(now),
    workStart,
    workEnd,
    workDays,
    graceMinutes,
  });
  await updateCompany(transaction, actor.companyId, company);
  await publishChange(transaction, context, 'settings', {previous, company});
  return company;
}
