import {voidSchema} from '@tallyday/domain/attendance/punchInput';
import {formatInstantTime} from '@tallyday/domain/common/format';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {attendanceEndpoints} from '../../services/attendance.service';
import {showSuccessToast} from '../../utils/ui/toast';
import {AppText} from '../ui/AppText';
import {CorrectionSheet} from './CorrectionSheet';

export function VoidPunchSheet({punch, onClose}) {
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
  return (
    <CorrectionSheet
      form={form}
      title={`Void the ${formatInstantTime(punch.deviceTime)} punch?`}
      submitLabel="Void punch"
      submitVariant="destructive"
      onClose={onClose}>
      <AppText color="secondary">
        It stays in the history and no longer counts. This cannot be undone.
      </AppText>
    </CorrectionSheet>
  );
}
