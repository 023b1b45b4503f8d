import {voidSchema} from '@tallyday/domain/attendance/correction';
import {previewChangedDays} from '@tallyday/domain/attendance/dayPreview';
import {applyPunchChanges} from '@tallyday/domain/attendance/derivation';
import {formatInstantTime} from '@tallyday/domain/common/format';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {attendanceEndpoints} from '../../services/attendance.service';
import {showSuccessToast} from '../../utils/ui/toast';
import {AppText} from '../ui/AppText';
import {CorrectionSheet} from './CorrectionSheet';

export function VoidPunchSheet({timesheet, punch, onClose}) {
  const {now} = useCompanyClock();
  const [voidPunch] = attendanceEndpoints.voidPunch.useMutation();
  const form = useValidatedForm({
    defaultValues: {reason: ''},
    schema: voidSchema,
    onSubmit: ({reason}) => voidPunch({id: punch.id, reason}).unwrap(),
    onSuccess() {
      onClose();
      showSuccessToast('Punch voided');
    },
  });
  const newPunches = applyPunchChanges(
    timesheet.attendanceCalendar,
    timesheet.punches,
    {addedPunches: [], voidedIds: [punch.id]},
  );
  return (
    <CorrectionSheet
      form={form}
      title={`Void the ${formatInstantTime(punch.deviceTime)} punch?`}
      submitLabel="Void punch"
      submitVariant="destructive"
      resultingDays={previewChangedDays(timesheet, newPunches, now)}
      onClose={onClose}>
      <AppText color="secondary">
        It stays in the history and no longer counts. This cannot be undone.
      </AppText>
    </CorrectionSheet>
  );
}
