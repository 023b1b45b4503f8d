import {z} from 'zod';
import {dateField, idField} from '../../lib/routeSchemas.js';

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

export const leaveSpanSchema = z.object({
  id: idField,
  employeeId: idField,
  employeeName: z.string(),
  startDate: dateField,
  endDate: dateField,
  days: z.number(),
  isPending: z.boolean(),
});
