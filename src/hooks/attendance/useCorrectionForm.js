import {nanoid} from '@reduxjs/toolkit';
import {
  findFutureTimeErrors,
  listProposedPunches,
  voidSchema,
} from '@tallyday/domain/attendance/correction';
import {
  proposeCorrection,
  suggestCorrectionTimes,
} from '@tallyday/domain/attendance/correctionProposal';
import {formatDateNear} from '@tallyday/domain/common/format';
import {addRules} from '@tallyday/domain/common/validation';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {attendanceEndpoints} from '../../services/attendance.service';
import {describeRecipient} from '../../utils/requests/requestRecipient';
import {showSuccessToast} from '../../utils/ui/toast';
import {useServices} from '../common/useServices';
import {useValidatedForm} from '../forms/useValidatedForm';
import {useCompanyClock} from '../profile/useCompanyClock';

const SEND_TIMEOUT_MS = 2000;

/** The time fields of the form that each `mode` shows. */
export const TIME_FIELDS = {
  in: ['inTime'],
  out: ['outTime'],
  both: ['inTime', 'outTime'],
};

/** The switch of the form for each replacement field of a correction. */
const SWITCH_NAMES = {
  replacesRecordId: 'isReplacing',
  clockOutReplacesRecordId: 'isReplacingClockOut',
};

const findEmptyTimeField = values =>
  TIME_FIELDS[values.mode].find(name => !values[name]);

function buildProposal(workDay, values) {
  if (findEmptyTimeField(values)) {
    return {replacements: []};
  }
  const proposal = proposeCorrection(workDay, values);
  const replacements = Object.entries(proposal.replacements)
    .filter(([, punch]) => punch && !punch.isWaiting)
    .map(([field, punch]) => ({field, punch, name: SWITCH_NAMES[field]}));
  const replacedIds = replacements
    .filter(({name}) => values[name])
    .map(({field, punch}) => [field, punch.id]);
  return {
    replacements,
    correction: {...proposal.correction, ...Object.fromEntries(replacedIds)},
  };
}

function findTimeErrors(workDay, values) {
  const {correction} = buildProposal(workDay, values);
  if (!correction) {
    return {[findEmptyTimeField(values)]: 'Choose a time.'};
  }
  const errors = findFutureTimeErrors(correction, Date.now());
  return errors?.deviceTime
    ? {[TIME_FIELDS[values.mode][0]]: errors.deviceTime}
    : errors && {outTime: errors.clockOutTime};
}

/**
 * Returns the `form` that corrects `workDay`, its current `correction` once the times
 * are chosen, and the `replacements` to offer, each `{name, punch}`. With `employeeId`
 * it saves the correction; without, it asks the caller's approver for it.
 * `onDone(date)` gets the work date of the added punch.
 */
export function useCorrectionForm({workDay, employeeId, onDone}) {
  const {outbox} = useServices();
  const {now, today} = useCompanyClock();
  const [idempotencyKey] = useState(() => nanoid());
  const [addMissedPunch] = attendanceEndpoints.addMissedPunch.useMutation();

  async function saveCorrection(fields, date) {
    await addMissedPunch({...fields, employeeId, idempotencyKey}).unwrap();
    const subject = fields.clockOutTime ? 'Punches' : `Clock-${fields.kind}`;
    return `${subject} added to ${formatDateNear(date, today)}`;
  }

  async function requestCorrection(fields, date) {
    const {status, record, error} = await outbox.submitEntry(
      {
        id: idempotencyKey,
        kind: 'request',
        body: {type: 'punch_correction', date, ...fields},
      },
      {timeoutMs: SEND_TIMEOUT_MS},
    );
    if (status === 'refused') {
      // The sheet still holds the input, and shows the reason.
      await outbox.discardEntry(idempotencyKey);
      throw error;
    }
    return status === 'sent'
      ? describeRecipient('Correction', record)
      : 'Correction saved on this phone, waiting to send';
  }

  const form = useValidatedForm({
    defaultValues: {
      ...suggestCorrectionTimes(workDay, now),
      isReplacing: true,
      isReplacingClockOut: true,
      reason: employeeId ? '' : 'Forgot to punch',
    },
    schema: addRules(voidSchema.loose(), values =>
      findTimeErrors(workDay, values),
    ),
    async onSubmit(values) {
      const {correction} = buildProposal(workDay, values);
      const [{workDate}] = listProposedPunches(
        workDay.attendanceCalendar,
        workDay.punches,
        correction,
      );
      const sendCorrection = employeeId ? saveCorrection : requestCorrection;
      const fields = {...correction, reason: values.reason};
      return {workDate, message: await sendCorrection(fields, workDate)};
    },
    onSuccess({workDate, message}) {
      onDone(workDate);
      showSuccessToast(message);
    },
  });
  return {form, ...buildProposal(workDay, useWatch({control: form.control}))};
}
