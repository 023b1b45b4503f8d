import {z} from 'zod';
import {holidaySchema} from '../settings/settings.js';

const MAX_HOLIDAY_COUNT = 100;
const COUNT_MESSAGE = `Choose from 1 to ${MAX_HOLIDAY_COUNT} holidays.`;

export const holidayBatchSchema = z.object({
  holidays: z
    .array(holidaySchema, COUNT_MESSAGE)
    .min(1, COUNT_MESSAGE)
    .max(MAX_HOLIDAY_COUNT, COUNT_MESSAGE),
});
