import {idSchema} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {createListQuerySchema, createListSchema} from '../../lib/pagination.js';
import {dateField, idField, instantField} from '../../lib/routeSchemas.js';
import {listAuditEvents} from './audit.service.js';

const auditEventSchema = z.object({
  id: idField,
  createdAt: instantField,
  actorId: idField.nullable(),
  actorName: z.string(),
  employeeId: idField.nullable(),
  employeeName: z.string().nullable(),
  action: z.string(),
  subjectType: z.string(),
  subjectId: idField.nullable(),
  subjectName: z.string().nullable(),
  summary: z.string(),
  changes: z.array(
    z.object({
      field: z.string(),
      oldValue: z.unknown(),
      newValue: z.unknown(),
      effectiveDate: dateField.nullish(),
      isRemoval: z.boolean().optional(),
      description: z.string(),
    }),
  ),
});

export default async function registerAuditRoutes(server) {
  server.get('/admin/audit-events', {
    schema: {
      summary: 'List the changes to the company or to one person, newest first',
      querystring: createListQuerySchema([z.int()], {
        employeeId: idSchema.optional(),
      }),
      response: {200: createListSchema(auditEventSchema)},
    },
    handler: ({context, query}) => listAuditEvents(context, query),
  });
}
