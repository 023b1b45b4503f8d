import {decideRequest} from './requests.js';

export const HEAD_OFFICE = {
  name: 'Head office',
  lat: 3.139,
  lng: 101.6869,
  radiusM: 100,
};

/** Context options of a phone 35 m north of `HEAD_OFFICE`. */
export const INSIDE_SITE = {
  permissions: ['geolocation', 'camera'],
  geolocation: {latitude: 3.139315, longitude: 101.6869},
};

/** Returns the instant of `HH:mm[:ss]` on a day of June 2026 in Kuala Lumpur. */
export function getJuneInstant(dayOfMonth, time) {
  return `2026-06-${String(dayOfMonth).padStart(2, '0')}T${time.padEnd(8, ':00')}+08:00`;
}

/** Moves the server's clock to `deviceTime` and punches through the API. */
export function postPunch(backend, employee, deviceTime, fields) {
  backend.clock.set(deviceTime);
  const {lat, lng} = HEAD_OFFICE;
  return employee.post('/attendance', {deviceTime, lat, lng, ...fields});
}

/** Returns the stored punches of the current month. */
export async function listRecords(employee) {
  const {attendanceDays} = await employee.get('/attendance');
  return attendanceDays.flatMap(day => day.records);
}

export async function createApprovedRequest(hr, employee, body) {
  await decideRequest(hr, await employee.post('/requests', body));
}

export async function createApprovedLeave(
  hr,
  employee,
  startDate,
  endDate,
  fields,
) {
  const leaveType = await hr.post('/admin/leave-types', {
    name: 'Annual leave',
    yearlyDays: 14,
  });
  await createApprovedRequest(hr, employee, {
    type: 'leave',
    leaveTypeId: leaveType.id,
    startDate,
    endDate,
    ...fields,
  });
}
