import etag from '@fastify/etag';
import {monthSchema} from '@tallyday/domain/common/validation';
import {z} from 'zod';
import {getDashboard} from './dashboard.service.js';

const statusCountsSchema = z.object({
  presentCount: z.int(),
  lateCount: z.int(),
  absentCount: z.int(),
  onLeaveCount: z.int(),
});

const dailyCountsSchema = statusCountsSchema.extend({date: z.string()});

const dashboardSchema = z.object({
  todaySummary: dailyCountsSchema.extend({
    headcount: z.int(),
    clockedInCount: z.int(),
    notClockedInCount: z.int(),
  }),
  monthSummary: statusCountsSchema.extend({
    claimsTotal: z.number(),
    mileageTotal: z.number(),
    overtimeHours: z.number(),
    dailyCounts: z.array(dailyCountsSchema),
  }),
  pendingApprovalCount: z.int(),
});

export default async function registerDashboardRoutes(server) {
  await server.register(etag);

  server.get('/dashboard', {
    schema: {
      summary:
        "Get today's and a month's figures; a matching If-None-Match answers 304",
      querystring: z.object({month: monthSchema.optional()}),
      response: {200: dashboardSchema},
    },
    handler: ({context, query}) => getDashboard(context, query),
  });
}
