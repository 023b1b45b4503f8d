// An outbox punch has the fields of an API record that screens show, plus
// `isWaiting` or `errorMessage`, and its stored `photos`.
import {
  listIncompletePunches,
  summarizeWorkDate,
} from '@tallyday/domain/attendance/day';
import {locatePunch} from '@tallyday/domain/attendance/punchLocation';

/** Converts an outbox entry. A refused one counts for nothing, like a voided punch. */
export function buildOutboxPunch(entry, {zone, sites}) {
  const {id, body, photos, status, record, error} = entry;
  return (
    record ?? {
      id,
      kind: body.kind,
      deviceTime: zone.formatInstant(new Date(body.deviceTime)),
      ...locatePunch(sites, body),
      note: body.note,
      photos,
      isWaiting: status === 'waiting',
      isVoided: status === 'refused',
      errorMessage: status === 'refused' ? error.message : undefined,
    }
  );
}

/**
 * Returns an API `day` as its share of the merged `punches` makes it. If the first
 * punch has changed, the stored status no longer holds, and only the server can set it.
 */
export function applyMergedPunches(day, {attendanceCalendar, punches}, now) {
  const summary = summarizeWorkDate(attendanceCalendar, punches, day.date);
  const {records, firstIn, lastOut, workedMinutes} = summary;
  const incompletePunches = listIncompletePunches(summary, now);
  const firstTimestamp = firstIn ?? lastOut;
  const isStatusCurrent =
    firstTimestamp === null ||
    firstTimestamp === Date.parse(day.firstIn ?? day.lastOut);
  return {
    ...day,
    records,
    workedMinutes,
    status: isStatusCurrent ? day.status : null,
    isMissingClockOut: incompletePunches.some(punch => punch.kind === 'in'),
    missingPunchCount: incompletePunches.length,
  };
}
