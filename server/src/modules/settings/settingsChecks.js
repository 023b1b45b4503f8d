import {hasAtMostDigits} from '@tallyday/domain/common/decimal';
import {hasWorkingTimeFrom} from '@tallyday/domain/schedules/schedule';
import {findStartDate} from '@tallyday/domain/terms/termChanges';
import {getTerms} from '@tallyday/domain/terms/terms';
import {ValidationError} from '../../lib/errors.js';
import {
  findCurrencyUsage,
  findDistinctScheduleTerms,
} from './company.repository.js';

export async function checkCurrencyChange(transaction, company) {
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
  const hasValidCaps = company.terms.monthlyClaimCap.every(({value}) =>
    hasAtMostDigits(value ?? 0, company.currencyDigits),
  );
  if (fractionDigits > company.currencyDigits || !hasValidCaps) {
    throw new ValidationError({
      currency: `A salary, allowance or claim cap, now or on an earlier date, has more decimals than ${company.currency} uses. Round it first.`,
    });
  }
}

export async function checkWorkingTime(transaction, company, fieldChanges) {
  const startDate = findStartDate(fieldChanges, [
    'workStart',
    'workEnd',
    'breakMinutes',
  ]);
  if (startDate === null) {
    return;
  }
  const {workStart, workEnd} = getTerms(company.terms, startDate);
  if (workStart === workEnd) {
    throw new ValidationError({
      workEnd: 'Choose an end that differs from the start.',
    });
  }
  const scheduleTerms = [
    company.terms,
    ...(await findDistinctScheduleTerms(transaction, company.id)),
  ];
  if (
    !scheduleTerms.every(terms =>
      hasWorkingTimeFrom(company.terms, terms, startDate),
    )
  ) {
    const isBreakChanged = findStartDate(fieldChanges, ['breakMinutes']);
    throw new ValidationError({
      [isBreakChanged ? 'breakMinutes' : 'workEnd']:
        'This leaves someone no working time between their start, break and end.',
    });
  }
}
