import {z} from 'zod';

export const leaveBalanceSchema = z.object({
  leaveTypeId: z.string(),
  name: z.string(),
  year: z.int(),
  entitled: z.number().nullable(),
  defaultEntitled: z.number().nullable(),
  carriedOver: z.number(),
  taken: z.number(),
  pending: z.number(),
  available: z.number().nullable(),
  spentNextYear: z.number(),
});
