// An outbox punch has the fields of an API record that screens show, plus
// `isWaiting` or `errorMessage`, and its stored `photos`.
import {
  getNextPunchKind,
  summarizePunches,
} from '@tallyday/domain/attendance/punches';
import {locatePunch} from '@tallyday/domain/attendance/punchInput';
import {deriveTodayState} from '@tallyday/domain/attendance/todayState';

/** Whether `punch` takes part in the day's sequence of "in" and "out". */
export function isCounted(punch) {
  return !punch.isVoided && !punch.errorMessage;
}

export function listCountedTimes(punches) {
  return punches.filter(isCounted).map(punch => punch.deviceTime);
}

/** Converts outbox `entries`. Without a cached `home`, a work date is the calendar date. */
export function buildOutboxPunches(entries, {home, zone, sites}) {
  const punches = [];
  for (const {id, body, photos, status, record, error} of entries) {
    const timestamp = Date.parse(body.deviceTime);
    const {site, ...locationFlags} = locatePunch(sites, body);
    punches.push(
      record ?? {
        id,
        deviceTime: zone.formatInstant(timestamp),
        workDate: home
          ? deriveTodayState(home, listCountedTimes(punches), zone, timestamp)
              .date
          : zone.getDate(timestamp),
        siteName: site?.name,
        ...locationFlags,
        note: body.note,
        photos,
        isWaiting: status === 'waiting',
        errorMessage: error?.message,
      },
    );
  }
  return punches;
}

/**
 * Returns the `records` of `date` with its `outboxPunches`, in time order. An
 * earlier queued punch changes the `kind` of those after it, as it will once sent.
 */
export function mergeDayPunches(date, records, outboxPunches) {
  const punches = [
    ...records,
    ...outboxPunches.filter(punch => punch.workDate === date),
  ].sort(
    (left, right) => Date.parse(left.deviceTime) - Date.parse(right.deviceTime),
  );
  let kind;
  return punches.map(punch => {
    if (!isCounted(punch)) {
      return punch;
    }
    kind = getNextPunchKind(kind);
    return {...punch, kind};
  });
}

/**
 * Returns an API `day` with its `outboxPunches`. If one of them is the day's
 * first punch, the stored status no longer holds, and only the server can set it.
 */
export function applyOutboxPunches(day, outboxPunches) {
  const records = mergeDayPunches(day.date, day.records, outboxPunches);
  const {firstIn, openSince, workedMinutes} = summarizePunches(
    records
      .filter(isCounted)
      .map(({kind, deviceTime}) => ({kind, timestamp: Date.parse(deviceTime)})),
  );
  const isStatusCurrent =
    firstIn === null || firstIn === Date.parse(day.firstIn);
  return {
    ...day,
    records,
    workedMinutes,
    status: isStatusCurrent ? day.status : null,
    isMissingClockOut: day.isMissingClockOut && openSince !== null,
  };
}
