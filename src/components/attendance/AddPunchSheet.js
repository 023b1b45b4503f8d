import {nanoid} from '@reduxjs/toolkit';
import {correctionSchema} from '@tallyday/domain/attendance/punchInput';
import {addDays} from '@tallyday/domain/common/dates';
import {formatDate} from '@tallyday/domain/common/format';
import {createZone} from '@tallyday/domain/common/zone';
import {useState} from 'react';
import {z} from 'zod';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {attendanceEndpoints} from '../../services/attendance.service';
import {showSuccessToast} from '../../utils/ui/toast';
import {DateInput} from '../forms/DateInput';
import {TimeInput} from '../forms/TimeInput';
import {CorrectionSheet} from './CorrectionSheet';

function buildInstant(utcOffsets, date, time) {
  const zone = createZone(
    timestamp =>
      utcOffsets.findLast(({startTime}) => Date.parse(startTime) <= timestamp)
        .offsetMinutes,
  );
  return zone.formatInstant(zone.getTimestamp(date, time));
}

/** `utcOffsets` are those of the month of `workDate`. */
export function AddPunchSheet({
  employeeId,
  workDate,
  utcOffsets,
  onAdded,
  onClose,
}) {
  const {today} = useCompanyClock();
  const [idempotencyKey] = useState(() => nanoid());
  const [addMissedPunch] = attendanceEndpoints.addMissedPunch.useMutation();
  const clampToToday = date => (date < today ? date : today);
  const form = useValidatedForm({
    // `deviceTime` holds `HH:mm`, so that errors of that API field show beside it.
    defaultValues: {date: clampToToday(workDate), deviceTime: null, reason: ''},
    schema: z.preprocess(
      ({date, deviceTime, reason}) => ({
        employeeId,
        idempotencyKey,
        reason,
        deviceTime: deviceTime && buildInstant(utcOffsets, date, deviceTime),
      }),
      correctionSchema,
    ),
    onSubmit: correction => addMissedPunch(correction).unwrap(),
    onSuccess(record) {
      onClose();
      onAdded(record);
      showSuccessToast(
        `Clock-${record.kind} added to ${formatDate(record.workDate)}`,
      );
    },
  });
  return (
    <CorrectionSheet
      form={form}
      title="Add a missed punch"
      submitLabel="Add punch"
      onClose={onClose}>
      <DateInput
        form={form}
        name="date"
        label="Date"
        hint="If the shift ended after midnight, choose the next date."
        minimum={addDays(workDate, -1)}
        maximum={clampToToday(addDays(workDate, 1))}
      />
      <TimeInput form={form} name="deviceTime" label="Time" />
    </CorrectionSheet>
  );
}
