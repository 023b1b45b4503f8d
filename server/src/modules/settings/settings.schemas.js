import {getBaseRate} from '@tallyday/domain/mileage/rates';
import {z} from 'zod';
import {createTermsSchema, presentTerms} from '../terms/terms.schemas.js';

const hoursFields = {
  workStart: z.string(),
  workEnd: z.string(),
  workDays: z.array(z.int()),
  breakMinutes: z.int(),
  graceMinutes: z.int(),
};

const termFields = {
  ...hoursFields,
  otMultiplierWeekday: z.number(),
  otMultiplierRestDay: z.number(),
  otMultiplierHoliday: z.number(),
  monthlyClaimCap: z.number().nullable(),
  monthlyWorkDays: z.int(),
};

export const DATED_SETTINGS_FIELDS = Object.keys(termFields);

const companyFields = {
  name: z.string(),
  currency: z.string(),
  currencyDigits: z.int(),
  currencySymbol: z.string(),
  timeZone: z.string(),
  distanceUnit: z.string(),
};

export const companySchema = z.object({
  id: z.string(),
  ...companyFields,
  ...hoursFields,
  utcOffsetMinutes: z.int(),
  createdAt: z.string(),
});

export const settingsSchema = z.object({
  companyId: z.string(),
  ...companyFields,
  ...termFields,
  mileageRate: z.number().nullable(),
  terms: createTermsSchema(termFields),
  latestLockedMonth: z.string().nullable(),
});

/** Adds the terms of `today` to a row of `findCompany`. */
export function presentSettings(company, today) {
  return {
    companyId: company.id,
    ...company,
    ...presentTerms(company.terms, today),
    mileageRate: getBaseRate(company.vehicleTerms, today),
  };
}
