import {idempotencyKeySchema} from '@tallyday/domain/common/validation';
import {commentSchema} from '@tallyday/domain/requests/comment';
import {createAdditionHandler} from '../../lib/idempotency.js';
import {idParamsSchema} from '../../lib/routeSchemas.js';
import {runRequestCommand} from '../requests/requestAccess.js';
import {eventSchema} from '../requests/requests.schemas.js';
import {addComment} from './comments.service.js';

export default async function registerCommentRoutes(server) {
  server.post('/requests/:id/comments', {
    schema: {
      summary: "Add a comment to a submitted request's timeline",
      params: idParamsSchema,
      body: commentSchema.extend({idempotencyKey: idempotencyKeySchema}),
      response: {200: eventSchema, 201: eventSchema},
    },
    handler: createAdditionHandler((context, body, params) =>
      runRequestCommand(context, params.id, addComment, body),
    ),
  });
}
