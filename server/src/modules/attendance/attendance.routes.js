import {
  correctionSchema,
  voidSchema,
} from '@tallyday/domain/attendance/correction';
import {punchSchema} from '@tallyday/domain/attendance/punchInput';
import {idSchema, monthSchema} from '@tallyday/domain/common/validation';
import {uploadUrlSchema} from '@tallyday/domain/uploads/upload';
import {z} from 'zod';
import {createAdditionHandler} from '../../lib/idempotency.js';
import {idParamsSchema, noContentResponse} from '../../lib/routeSchemas.js';
import {runEmployeeCommand} from '../access/commands.js';
import {scheduleHistorySchema} from '../schedules/schedules.schemas.js';
import {
  daySchema,
  pendingCorrectionsSchema,
  recordSchema,
  utcOffsetsSchema,
} from './attendance.schemas.js';
import {
  addMissedPunch,
  getPunchOwnerId,
  voidPunch,
} from './corrections.service.js';
import {getAttendanceMonth} from './history.service.js';
import {attachPhoto, recordPunch} from './punches.service.js';

export default async function registerAttendanceRoutes(server) {
  server.post('/attendance', {
    schema: {
      summary: 'Clock in or out; a repeated idempotency key answers 200',
      body: punchSchema,
      response: {200: recordSchema, 201: recordSchema},
    },
    handler: createAdditionHandler(recordPunch),
  });

  server.put('/attendance/:id/photo', {
    schema: {
      summary: "Attach the photo of the caller's punch or correction request",
      params: idParamsSchema,
      body: z.object({photoUrl: uploadUrlSchema}),
      response: noContentResponse,
    },
    handler: ({context, params, body}) =>
      runEmployeeCommand(
        context,
        context.actor.id,
        attachPhoto,
        params.id,
        body.photoUrl,
      ),
  });

  server.get('/attendance', {
    schema: {
      summary: "Get every day of one person's month",
      querystring: z
        .object({month: monthSchema, employeeId: idSchema})
        .partial(),
      response: {
        200: z.object({
          month: z.string(),
          employeeName: z.string(),
          canCorrect: z.boolean(),
          utcOffsets: utcOffsetsSchema,
          scheduleHistory: scheduleHistorySchema,
          pendingCorrections: pendingCorrectionsSchema,
          attendanceDays: z.array(daySchema),
        }),
      },
    },
    handler: ({context, query}) => getAttendanceMonth(context, query),
  });

  server.post('/attendance/corrections', {
    schema: {
      summary: 'Add a missed punch; a repeated idempotency key answers 200',
      body: correctionSchema,
      response: {200: recordSchema, 201: recordSchema},
    },
    handler: createAdditionHandler((context, body) =>
      runEmployeeCommand(context, body.employeeId, addMissedPunch, body),
    ),
  });

  server.post('/attendance/:id/void', {
    schema: {
      summary: 'Void a punch',
      params: idParamsSchema,
      body: voidSchema,
      response: {200: recordSchema},
    },
    async handler({context, params, body}) {
      const employeeId = await getPunchOwnerId(context, params.id);
      return runEmployeeCommand(
        context,
        employeeId,
        voidPunch,
        params.id,
        body.reason,
      );
    },
  });
}
