import {punchKindSchema} from '@tallyday/domain/attendance/punchInput';
import {z} from 'zod';
import {
  daySchema,
  pendingCorrectionsSchema,
  recordSchema,
  utcOffsetsSchema,
} from '../attendance/attendance.schemas.js';
import {leaveBalanceSchema} from '../leave/leave.schemas.js';
import {requestReferenceSchema} from '../requests/requestReference.schemas.js';
import {
  scheduleHistorySchema,
  scheduleSchema,
} from '../schedules/schedules.schemas.js';
import {getHome} from './home.service.js';

const homeSchema = z.object({
  today: daySchema,
  nextPunchKind: punchKindSchema,
  recentRecords: z.array(recordSchema),
  schedule: scheduleSchema,
  scheduleHistory: scheduleHistorySchema,
  utcOffsets: utcOffsetsSchema,
  missingClockOutDates: z.array(z.string()),
  pendingCorrections: pendingCorrectionsSchema,
  leaveBalances: z.array(leaveBalanceSchema),
  // They identify a queued request that `leaveBalances` already counts.
  latestLeaveRequests: z.array(requestReferenceSchema),
  pendingRequestCount: z.int(),
  pendingApprovalCount: z.int(),
  oldestPendingApprovalAt: z.string().nullable(),
  unreadNotificationCount: z.int(),
  supervisor: z
    .object({id: z.string(), name: z.string(), isPresent: z.boolean()})
    .nullable(),
  team: z
    .object({
      presentCount: z.int(),
      clockedInCount: z.int(),
      headcount: z.int(),
    })
    .nullable(),
  latestPayslipMonth: z.string().nullable(),
  peopleCount: z.int().nullable(),
});

export default async function registerHomeRoutes(server) {
  server.get('/home', {
    schema: {
      summary: "Get the caller's day, balances and counts",
      response: {200: homeSchema},
    },
    handler: ({context}) => getHome(context),
  });
}
