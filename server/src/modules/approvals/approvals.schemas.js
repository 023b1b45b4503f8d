import {flagSchema} from '@tallyday/domain/common/validation';
import {REQUEST_TYPES} from '@tallyday/domain/requests/requestTypes';
import {z} from 'zod';
import {idField, instantField} from '../../lib/routeSchemas.js';

export const approvalSummarySchema = z.object({
  totalCount: z.int(),
  oldestSubmittedAt: instantField.nullable(),
  countsByType: z.object(
    Object.fromEntries(REQUEST_TYPES.map(type => [type, z.int()])),
  ),
});

const approvalItemSchema = z.object({
  id: idField,
  version: z.int(),
  type: z.string(),
  amount: z.number().optional(),
  days: z.number().optional(),
  hours: z.number().optional(),
  distance: z.number().optional(),
  hasWarnings: z.boolean(),
  isPreselected: z.boolean(),
});

export function createGroupSchema(approvalSchema) {
  return z.object({
    employeeId: idField,
    employeeName: z.string(),
    approverId: idField,
    approverName: z.string(),
    items: z.array(approvalItemSchema),
    requests: z.array(approvalSchema).nullable(),
  });
}

export const approverSchema = z.object({
  approverId: idField,
  approverName: z.string(),
  requestCount: z.int(),
  overdueCount: z.int(),
});

export const reminderSettingSchema = z.object({isEnabled: flagSchema});
