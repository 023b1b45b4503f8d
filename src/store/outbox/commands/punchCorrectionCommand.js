import {getClockOffsetMinutes} from '@tallyday/domain/attendance/punchInput';
import {formatDateTime, getInstantDate} from '@tallyday/domain/common/format';
import {createZone} from '@tallyday/domain/common/zone';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {describeClockOffset} from '../../../utils/attendance/punchEvidence';
import {punchBodySchema} from './punchBodySchema';
import {buildPhotoEntry} from './punchPhotoCommand';
import {postRequest} from './requestCalls';

function getOffsetMinutes(isoInstant) {
  return differenceInMinutes(
    isoInstant.replace(/[+-]\d\d:\d\d$/, 'Z'),
    isoInstant,
  );
}

/** Subtracts the error of the phone's clock. One that was corrected since gives only an upper bound. */
function estimatePunchTime({deviceTime, sentAt, serverTime}) {
  const serverTimestamp = Date.parse(serverTime);
  const clockErrorMs = Math.max(Date.parse(sentAt) - serverTimestamp, 0);
  return createZone(() => getOffsetMinutes(deviceTime)).formatInstant(
    Math.min(Date.parse(deviceTime) - clockErrorMs, serverTimestamp),
  );
}

/** By the `reason` for which a punch was refused, the fields that its correction request adds. */
const CORRECTION_BUILDERS = {
  punch_too_old({sentAt, serverTime}) {
    const offsetMinutes = getClockOffsetMinutes(
      new Date(sentAt),
      new Date(serverTime),
    );
    return {
      reason: offsetMinutes
        ? `${describeClockOffset(offsetMinutes)} when it sent this punch, so the time may be wrong.`
        : 'Saved on the phone, which could not send it within 24 hours.',
    };
  },
  clock_ahead: times => ({
    deviceTime: estimatePunchTime(times),
    reason: `The phone's clock was ahead and showed ${formatDateTime(times.deviceTime)}, so this time is an estimate.`,
  }),
};

/** Returns the correction request for a punch `body` that `error` refused at `sentAt`, or null. */
export function buildCorrectionBody(body, sentAt, error) {
  const {reason, serverTime} = error.body ?? {};
  const fields = CORRECTION_BUILDERS[reason]?.({...body, sentAt, serverTime});
  if (!fields) {
    return null;
  }
  const correction = {...body, ...fields, type: 'punch_correction'};
  return {...correction, date: getInstantDate(correction.deviceTime)};
}

async function sendCorrection(entry, transport) {
  const record = await postRequest(entry, transport, entry.body);
  return {
    record,
    nextEntry: buildPhotoEntry(entry, record),
    notice: 'Your punch was sent for approval, as a correction request',
  };
}

export const punchCorrectionCommand = {
  queue: 'punches',
  bodySchema: punchBodySchema,
  invalidatedTags: ['Attendance', 'Request'],
  sendEntry: sendCorrection,
};
