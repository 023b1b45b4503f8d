// A correction adds a punch of `kind` at `deviceTime` and, after an "in", optionally
// an "out" at `clockOutTime`. Each of the two can void one stored punch:
// `replacesRecordId` and `clockOutReplacesRecordId`.
import {z} from 'zod';
import {formatInstantTime} from '../common/format.js';
import {
  addRules,
  createIdSchema,
  createOptionalSchema,
  createTextSchema,
  idempotencyKeySchema,
  instantSchema,
  MAX_NOTE_LENGTH,
  optionalNoteSchema,
} from '../common/validation.js';
import {applyPunchChanges} from './derivation.js';
import {createPunch, MAX_SHIFT_MS} from './punches.js';
import {
  findCoordinateErrors,
  findEmploymentError,
  MAX_DAILY_PUNCH_COUNT,
  PUNCH_EVIDENCE_FIELDS,
  punchKindSchema,
} from './punchInput.js';

export const UNKNOWN_EMPLOYEE_MESSAGE = 'Choose a person in your company.';

/** Above the limit for punches, so that a full day can still be corrected. */
export const MAX_DAILY_RECORD_COUNT = 2 * MAX_DAILY_PUNCH_COUNT;

/** The time field and the replacement field of each punch of a correction. */
const PUNCH_FIELD_NAMES = [
  ['deviceTime', 'replacesRecordId'],
  ['clockOutTime', 'clockOutReplacesRecordId'],
];

export const voidSchema = z.object({
  reason: createTextSchema(MAX_NOTE_LENGTH, 'Enter a reason.'),
});

const commonFieldsSchema = voidSchema.extend({
  deviceTime: instantSchema,
  kind: punchKindSchema.nullish(),
  replacesRecordId: createIdSchema('Choose a punch.').nullish(),
  clockOutTime: instantSchema.nullish(),
  clockOutReplacesRecordId: createIdSchema('Choose a punch.').nullish(),
});

function findClockOutErrors(correction) {
  const {kind, deviceTime, clockOutTime} = correction;
  if (!clockOutTime) {
    return correction.clockOutReplacesRecordId
      ? {clockOutTime: 'Choose the time of the clock-out.'}
      : null;
  }
  const durationMs = clockOutTime - deviceTime;
  return kind === 'in' && durationMs > 0 && durationMs <= MAX_SHIFT_MS
    ? null
    : {clockOutTime: 'The clock-out must follow a clock-in within 24 hours.'};
}

/** The correction that a supervisor or HR makes directly. */
export const correctionSchema = addRules(
  commonFieldsSchema.extend({
    employeeId: createIdSchema(UNKNOWN_EMPLOYEE_MESSAGE),
    idempotencyKey: idempotencyKeySchema,
  }),
  findClockOutErrors,
);

const requestFieldsSchema = commonFieldsSchema.extend(PUNCH_EVIDENCE_FIELDS);

export const correctionRequestSchema = addRules(
  requestFieldsSchema,
  fields => findCoordinateErrors(fields) ?? findClockOutErrors(fields),
);

export const correctionDraftSchema = requestFieldsSchema.extend({
  deviceTime: createOptionalSchema(instantSchema),
  reason: optionalNoteSchema,
});

/** Returns the punches that `correction` adds. Its times are Dates or ISO instants. */
export function listAddedPunches({deviceTime, kind, clockOutTime}) {
  return [
    createPunch(deviceTime, kind),
    clockOutTime && createPunch(clockOutTime, 'out'),
  ].filter(Boolean);
}

export function listReplacedIds(correction) {
  return PUNCH_FIELD_NAMES.map(([, field]) => correction[field]).filter(
    Boolean,
  );
}

/** Returns the derived `punches` as `correction` would leave them. Those that it adds have `isProposed`. */
export function applyCorrection(attendanceCalendar, punches, correction) {
  return applyPunchChanges(attendanceCalendar, punches, {
    addedPunches: listAddedPunches(correction).map(punch => ({
      ...punch,
      isProposed: true,
    })),
    voidedIds: listReplacedIds(correction),
  });
}

export function listProposedPunches(attendanceCalendar, punches, correction) {
  return applyCorrection(attendanceCalendar, punches, correction).filter(
    punch => punch.isProposed,
  );
}

export function findFutureTimeErrors(correction, now) {
  const [field] =
    PUNCH_FIELD_NAMES.find(
      ([timeField]) => new Date(correction[timeField]) > now,
    ) ?? [];
  return field ? {[field]: 'Choose a time that has passed.'} : null;
}

/** Returns the field errors of a parsed `correction`, given the person's `punches` around it. */
export function findCorrectionErrors(
  correction,
  {attendanceCalendar, punches},
  now,
) {
  const errors = {};
  const proposedPunches = listProposedPunches(
    attendanceCalendar,
    punches,
    correction,
  );
  for (const [index, punch] of proposedPunches.entries()) {
    const [timeField, replacementField] = PUNCH_FIELD_NAMES[index];
    const employmentError = findEmploymentError(attendanceCalendar, punch);
    if (employmentError) {
      errors[timeField] = employmentError;
    }
    const replacedId = correction[replacementField];
    const isReplaceable = ({id, timestamp}) =>
      id === replacedId &&
      Math.abs(timestamp - punch.timestamp) <= MAX_SHIFT_MS;
    if (replacedId && !punches.some(isReplaceable)) {
      errors[replacementField] =
        'Choose a punch within 24 hours of the one that replaces it.';
    }
  }
  return {...errors, ...findFutureTimeErrors(correction, now)};
}

const KIND_NAMES = {in: 'clock-in', out: 'clock-out'};

export function getPunchKindName(kind) {
  return KIND_NAMES[kind] ?? 'punch';
}

/** Returns the `title` and the `times` of a correction whose times are local ISO instants. */
export function describeCorrection({kind, deviceTime, clockOutTime}) {
  return {
    title: clockOutTime ? 'Missed punches' : `Missed ${getPunchKindName(kind)}`,
    times: [deviceTime, clockOutTime]
      .filter(Boolean)
      .map(formatInstantTime)
      .join('–'),
  };
}
