import {z} from 'zod';
import {addDays, getMonth, getMonthRange, getYear} from '../common/dates.js';
import {nameSchema} from '../common/validation.js';

export const VEHICLE_TYPE_MESSAGE = 'Choose a vehicle from the list.';

/** The vehicle type that every company starts with. */
export const FIRST_VEHICLE_TYPE = {
  name: 'Car',
  resetPeriod: 'year',
  yearStart: '01-01',
};

/** The first vehicle type has its company's id, so no lookup is needed to default to it. */
export function getFirstVehicleTypeId(companyId) {
  return companyId;
}

const YEAR_START_MESSAGE = 'Choose a day that every year has.';
const COMMON_YEAR = 2001;

export const vehicleTypeSchema = z.object({
  name: nameSchema,
  resetPeriod: z.enum(['month', 'year'], 'Choose month or year.').optional(),
  yearStart: z
    .string(YEAR_START_MESSAGE)
    .refine(
      text => z.iso.date().safeParse(`${COMMON_YEAR}-${text}`).success,
      YEAR_START_MESSAGE,
    )
    .optional(),
});

/** Returns the `{startDate, endDate}` around `date` over which tiers count distance. */
export function getTierPeriod({resetPeriod, yearStart}, date) {
  if (resetPeriod === 'month') {
    return getMonthRange(getMonth(date));
  }
  const year = getYear(date) - (date.slice(5) < yearStart ? 1 : 0);
  return {
    startDate: `${year}-${yearStart}`,
    endDate: addDays(`${year + 1}-${yearStart}`, -1),
  };
}
