import {idSchema} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {
  createListQuerySchema,
  createListSchema,
  INSTANT_CURSOR,
} from '../../lib/pagination.js';
import {noContentResponse} from '../../lib/routeSchemas.js';
import {
  listNotifications,
  markNotificationsRead,
} from './notifications.service.js';

const notificationSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  kind: z.string(),
  refId: z.string(),
  refDate: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  requestCount: z.int().nullable(),
  read: z.boolean(),
  createdAt: z.string(),
});

export default async function registerNotificationRoutes(server) {
  server.get('/notifications', {
    schema: {
      summary: "List the caller's notifications, newest first",
      querystring: createListQuerySchema(INSTANT_CURSOR),
      response: {200: createListSchema(notificationSchema)},
    },
    handler: ({context, query}) => listNotifications(context, query),
  });

  server.post('/notifications/read', {
    schema: {
      summary: 'Mark the given notifications, or all of them, as read',
      body: z.object({
        ids: z.array(idSchema, 'Send a list of ids.').optional(),
      }),
      response: noContentResponse,
    },
    handler: ({context, body}) => markNotificationsRead(context, body.ids),
  });
}
