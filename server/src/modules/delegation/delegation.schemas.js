import {z} from 'zod';
import {dateField, idField} from '../../lib/routeSchemas.js';

export const storedDelegationSchema = z.object({
  employeeId: idField,
  employeeName: z.string(),
  delegateId: idField,
  delegateName: z.string(),
  startDate: dateField,
  endDate: dateField,
});

export const delegationsSchema = z.object({
  delegation: storedDelegationSchema.nullable(),
  receivedDelegations: z.array(storedDelegationSchema),
});
