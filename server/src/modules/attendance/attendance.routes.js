import {
  correctionSchema,
  punchSchema,
  voidSchema,
} from '@tallyday/domain/attendance/punchInput';
import {idSchema, monthSchema} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {createAdditionHandler} from '../../lib/idempotency.js';
import {idParamsSchema} from '../../lib/routeSchemas.js';
import {runEmployeeCommand} from '../access/commands.js';
import {daySchema, recordSchema} from './attendance.schemas.js';
import {
  addMissedPunch,
  getPunchOwnerId,
  voidPunch,
} from './corrections.service.js';
import {getAttendanceMonth} from './history.service.js';
import {recordPunch} from './punches.service.js';

export default async function registerAttendanceRoutes(server) {
  server.post('/attendance', {
    schema: {
      summary: 'Clock in or out; a repeated idempotency key answers 200',
      body: punchSchema,
      response: {200: recordSchema, 201: recordSchema},
    },
    handler: createAdditionHandler(recordPunch),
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
          utcOffsets: z.array(
            z.object({startTime: z.string(), offsetMinutes: z.number()}),
          ),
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
