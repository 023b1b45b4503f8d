import {z} from 'zod';
import {
  companyNameSchema,
  currencySchema,
  timeZoneSchema,
} from '../auth/auth.js';
import {memoize} from '../common/memoize.js';
import {RATE_DIGITS} from '../common/money.js';
import {distanceUnitSchema} from '../mileage/distance.js';
import {mileageRateSchema} from '../mileage/rates.js';
import {workDaysSchema} from '../schedules/schedule.js';
import {
  createDecimalSchema,
  createMoneySchema,
  dateSchema,
  flagSchema,
  nameSchema,
  timeSchema,
} from '../common/validation.js';

export const LEAVE_DAY_DIGITS = 2;

/** With the time zone and the hours of its registration, the terms of a new company. */
export const DEFAULT_COMPANY_TERMS = {
  workDays: [1, 2, 3, 4, 5],
  graceMinutes: 10,
  breakMinutes: 0,
  otMultiplierWeekday: 1.5,
  otMultiplierRestDay: 2,
  otMultiplierHoliday: 3,
  monthlyWorkDays: 22,
  monthlyClaimCap: null,
};

/** Two list entries have the same name if this returns the same text for both. */
export function normalizeEntryName(name) {
  return name.normalize('NFKC').replace(/\s+/g, ' ').toLowerCase();
}

const multiplierSchema = createDecimalSchema({
  fractionDigits: RATE_DIGITS,
  isPositive: true,
  max: 100,
});

const minutesSchema = createDecimalSchema({fractionDigits: 0, max: 720});

function createCoordinateSchema(name, limit) {
  const message = `Enter a ${name} from −${limit} to ${limit}.`;
  return z.number(message).min(-limit, message).max(limit, message);
}

export const latitudeSchema = createCoordinateSchema('latitude', 90);
export const longitudeSchema = createCoordinateSchema('longitude', 180);

export const leaveDaysSchema = createDecimalSchema({
  fractionDigits: LEAVE_DAY_DIGITS,
  max: 366,
  requiredMessage: 'Enter a number of days.',
});

export const createSettingsChangesSchema = memoize(currencyDigits =>
  z
    .object({
      name: companyNameSchema,
      currency: currencySchema,
      timeZone: timeZoneSchema,
      workStart: timeSchema,
      workEnd: timeSchema,
      workDays: workDaysSchema,
      breakMinutes: minutesSchema,
      graceMinutes: minutesSchema,
      otMultiplierWeekday: multiplierSchema,
      otMultiplierRestDay: multiplierSchema,
      otMultiplierHoliday: multiplierSchema,
      mileageRate: mileageRateSchema.nullable(),
      distanceUnit: distanceUnitSchema,
      monthlyWorkDays: createDecimalSchema({
        fractionDigits: 0,
        min: 1,
        max: 31,
      }),
      monthlyClaimCap: createMoneySchema(currencyDigits).nullable(),
      effectiveDate: dateSchema.nullable(),
    })
    .partial(),
);

export const siteSchema = z.object({
  name: nameSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusM: createDecimalSchema({
    fractionDigits: 0,
    isPositive: true,
    max: 100_000,
    requiredMessage: 'Enter a radius.',
  }),
});

/** `yearlyDays` null means no limit. */
export const leaveTypeSchema = z.object({
  name: nameSchema,
  yearlyDays: leaveDaysSchema.nullable(),
  allowHalfDay: flagSchema.optional(),
  isPaid: flagSchema.optional(),
  carryOverLimit: leaveDaysSchema.optional(),
  isProrated: flagSchema.optional(),
  requiresAttachment: flagSchema.optional(),
});

export const createClaimCategorySchema = memoize(currencyDigits =>
  z.object({
    name: nameSchema,
    capPerClaim: createMoneySchema(currencyDigits, {
      isPositive: true,
    }).nullish(),
  }),
);

export const holidaySchema = z.object({date: dateSchema, name: nameSchema});
