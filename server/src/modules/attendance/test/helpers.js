import {createTeam} from '@tallyday/dev/testing/company.js';
import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {afterAll, beforeAll, vi} from 'vitest';

export const NIGHT_SCHEDULE = {workStart: '22:00', workEnd: '06:00'};
export const MIDNIGHT_SCHEDULE = {workStart: '00:00', workEnd: '08:00'};

/** Expands `MM-DD HH:mm[:ss]`, in Kuala Lumpur in 2026. An ISO instant is unchanged. */
export function toInstant(time) {
  const [date, timeOfDay] = time.split(' ');
  return timeOfDay ? `2026-${date}T${timeOfDay.padEnd(8, ':00')}+08:00` : time;
}

export function addPunch(actor, employee, time, reason = 'Phone was flat') {
  return actor.post('/attendance/corrections', {
    employeeId: employee.id,
    deviceTime: toInstant(time),
    reason,
  });
}

/** Adds a punch of `kind` as the supervisor or HR `actor`. */
export function addStatedPunch(actor, employee, kind, time, fields) {
  return actor.post('/attendance/corrections', {
    employeeId: employee.id,
    ...buildCorrection(kind, time, fields),
  });
}

export function buildCorrection(kind, time, fields) {
  return {
    type: 'punch_correction',
    kind,
    deviceTime: toInstant(time),
    reason: 'Forgot to punch',
    ...fields,
  };
}

export function approveRequest(approver, {id, version}) {
  return approver.post(`/requests/${id}/decide`, {
    version,
    decision: 'approve',
  });
}

export function voidPunch(actor, record, reason = 'Tapped by mistake') {
  return actor.post(`/attendance/${record.id}/void`, {reason});
}

/** Returns the day `MM-DD` of 2026, as `viewer` sees it. */
export async function getDay(employee, monthDay, viewer = employee) {
  const {attendanceDays} = await viewer.get(
    `/attendance?month=2026-${monthDay.slice(0, 2)}&employeeId=${employee.id}`,
  );
  return attendanceDays.find(day => day.date === `2026-${monthDay}`);
}

/** Runs a test server in a process whose time zone no test company uses. */
export function useAttendanceServer() {
  beforeAll(() => {
    vi.stubEnv('TZ', 'Pacific/Honolulu');
  });
  afterAll(() => vi.unstubAllEnvs());
  const backend = useTestServer();
  const setTime = time => backend.clock.set(toInstant(time));

  /** Moves the clock to `serverTime` and sends a punch made at `time`. */
  function sendPunch(employee, time, {serverTime = time, ...fields} = {}) {
    setTime(serverTime);
    return employee.post('/attendance', {
      deviceTime: toInstant(time),
      ...fields,
    });
  }

  return {
    setTime,
    setUpTeam: options => createTeam(backend, options),
    sendPunch,

    /** Sends each `<kind> MM-DD HH:mm` of `punches` at its time, and returns the records. */
    async sendStatedPunches(employee, ...punches) {
      const records = [];
      for (const punch of punches) {
        const [kind, ...time] = punch.split(' ');
        records.push(await sendPunch(employee, time.join(' '), {kind}));
      }
      return records;
    },
  };
}

/** Returns a function that submits leave and, unless `isPending`, approves it as `hr`. */
export async function createLeaveBooker(hr) {
  const leaveType = await hr.post('/admin/leave-types', {
    name: 'Annual leave',
    yearlyDays: null,
  });
  return async (employee, startDay, options = {}) => {
    const {endDay = startDay, halfDayPart, isPending} = options;
    const request = await employee.post('/requests', {
      type: 'leave',
      leaveTypeId: leaveType.id,
      startDate: `2026-${startDay}`,
      endDate: `2026-${endDay}`,
      halfDay: halfDayPart !== undefined,
      halfDayPart,
    });
    if (!isPending) {
      await approveRequest(hr, request);
    }
    return request;
  };
}
