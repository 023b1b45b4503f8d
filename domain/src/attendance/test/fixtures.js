import {createZone} from '../../common/zone.js';
import {mergePunches} from '../todayState.js';

export const DAY_SCHEDULE = {workStart: '09:00', workEnd: '17:00'};
export const NIGHT_SCHEDULE = {workStart: '22:00', workEnd: '06:00'};

/** Expands `DD HH:mm[:ss]`, in June 2026 in Kuala Lumpur. */
export function toInstant(time) {
  return `2026-06-${time.replace(' ', 'T').padEnd(11, ':00')}.000+08:00`;
}

export function createCalendar(schedule = DAY_SCHEDULE) {
  return {zone: createZone(() => 480), scheduleHistory: [schedule]};
}

/** Parses `[kind] DD HH:mm`, which is also the punch's `id`. */
export function parsePunch(text) {
  const [, kind, time] = text.match(/^(?:(in|out) )?(.+)$/);
  return {id: text, kind, deviceTime: toInstant(time)};
}

export function createRecords(attendanceCalendar, texts) {
  return mergePunches(attendanceCalendar, [], texts.map(parsePunch));
}
