import {z} from 'zod';

export const scheduleSchema = z.object({
  workStart: z.string(),
  workEnd: z.string(),
  workDays: z.array(z.int()),
  graceMinutes: z.int(),
});

export const scheduleHistorySchema = z.array(
  scheduleSchema.extend({effectiveDate: z.string()}),
);
