import {
  applyCorrection,
  findCorrectionErrors,
  listProposedPunches,
  listReplacedIds,
} from '@tallyday/domain/attendance/correction';
import {buildDay} from '@tallyday/domain/attendance/day';
import {previewDay} from '@tallyday/domain/attendance/dayPreview';
import {locatePunch} from '@tallyday/domain/attendance/punchLocation';
import {z} from 'zod';
import {assertNoFieldErrors} from '../../lib/errors.js';
import {canViewRequestDay} from '../access/policy.js';
import {lateSubmissionCheck} from '../requests/dateChecks.repository.js';
import {
  CORRECTION_FIELDS,
  daySchema,
  LOCATION_FIELDS,
  presentDay,
  presentLocation,
  punchListSchema,
} from './attendance.schemas.js';
import {
  findCorrectionTimesheet,
  saveCorrection,
} from './corrections.service.js';
import {findSites, lockAttendance} from './punches.repository.js';

const TYPE = 'punch_correction';

function formatTimes({deviceTime, clockOutTime}, zone) {
  const formatTime = time => zone.formatInstant(time && new Date(time));
  return {
    deviceTime: formatTime(deviceTime),
    clockOutTime: formatTime(clockOutTime),
  };
}

export const punchCorrectionHandler = {
  type: TYPE,
  storedFields: ['punchCorrection'],

  responseFields: {
    ...CORRECTION_FIELDS,
    replacedPunches: punchListSchema,
    note: z.string().nullable(),
    ...LOCATION_FIELDS,
  },

  presentFields: ({punchCorrection: correction}, zone) => ({
    ...correction,
    ...formatTimes(correction, zone),
    ...presentLocation(correction.location ?? correction),
    replacedPunches: correction.replacedPunches ?? [],
  }),

  mapToStoredFields: ({reason, ...punchCorrection}) => ({
    reason,
    date: null,
    punchCorrection,
  }),

  async prepareSubmission(transaction, context, request) {
    const {zone, now} = context;
    const {companyId, employeeId, punchCorrection: correction} = request;
    const [timesheet, sites] = await Promise.all([
      findCorrectionTimesheet(transaction, context, employeeId, correction),
      findSites(transaction, companyId),
    ]);
    assertNoFieldErrors(findCorrectionErrors(correction, timesheet, now));
    const {attendanceCalendar, punches} = timesheet;
    const [{workDate}] = listProposedPunches(
      attendanceCalendar,
      punches,
      correction,
    );
    const replacedPunches = punches
      .filter(({id}) => listReplacedIds(correction).includes(id))
      .map(({kind, timestamp}) => ({
        kind,
        deviceTime: zone.formatInstant(timestamp),
      }));
    return {
      date: workDate,
      punchCorrection: {
        ...correction,
        ...formatTimes(correction, zone),
        location: correction.lat == null ? {} : locatePunch(sites, correction),
        replacedPunches,
      },
    };
  },

  warningChecks: [lateSubmissionCheck],

  async applyTransition(transaction, context, request) {
    if (request.status !== 'approved') {
      return;
    }
    const {id, companyId, employeeId, reason, punchCorrection} = request;
    await lockAttendance(transaction, companyId, [employeeId]);
    await saveCorrection(
      transaction,
      context,
      {...punchCorrection, employeeId, reason},
      {
        id,
        buildDetails: () => ({
          ...punchCorrection.location,
          note: punchCorrection.note,
          photoId: request.uploadIds[0],
          serverTimestamp: +request.submittedAt,
        }),
      },
    );
  },

  detailFields: {
    attendanceDay: daySchema.optional(),
    correctedDay: daySchema
      .pick({date: true, workedMinutes: true, missingPunchCount: true})
      .extend({punches: punchListSchema})
      .optional(),
  },

  // The day's punches and, while the request is pending, the day that approval would give.
  async loadDetail(context, request) {
    const {database, actor, zone, now} = context;
    const {type, status, employeeId, date, punchCorrection} = request;
    if (
      type !== TYPE ||
      status === 'draft' ||
      !canViewRequestDay(actor, request)
    ) {
      return {};
    }
    const timesheet = await findCorrectionTimesheet(
      database,
      context,
      employeeId,
      punchCorrection,
    );
    const attendanceDay = presentDay(buildDay(timesheet, date, +now), zone);
    if (status !== 'pending') {
      return {attendanceDay};
    }
    const {attendanceCalendar, punches} = timesheet;
    const newPunches = applyCorrection(
      attendanceCalendar,
      punches,
      punchCorrection,
    );
    return {
      attendanceDay,
      correctedDay: previewDay(attendanceCalendar, newPunches, date, +now),
    };
  },
};
