import {z} from 'zod';

const companyFields = {
  name: z.string(),
  currency: z.string(),
  currencyDigits: z.int(),
  currencySymbol: z.string(),
  timeZone: z.string(),
  workStart: z.string(),
  workEnd: z.string(),
  workDays: z.array(z.int()),
  breakMinutes: z.int(),
  graceMinutes: z.int(),
};

export const companySchema = z.object({
  id: z.string(),
  ...companyFields,
  utcOffsetMinutes: z.int(),
  createdAt: z.string(),
});

export const settingsSchema = z.object({
  companyId: z.string(),
  ...companyFields,
  otMultiplierWeekday: z.number(),
  otMultiplierRestDay: z.number(),
  otMultiplierHoliday: z.number(),
  mileageRate: z.number().nullable(),
  monthlyWorkDays: z.int(),
  monthlyClaimCap: z.number().nullable(),
});

/** Adds the current schedule to a row of `findCompany`. */
export function presentSettings(company) {
  return {companyId: company.id, ...company, ...company.schedules.at(-1)};
}
