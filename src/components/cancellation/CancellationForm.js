import {nanoid} from '@reduxjs/toolkit';
import {
  cancellationSchema,
  listRemainingDates,
} from '@tallyday/domain/cancellation/cancellation';
import {getFirstName} from '@tallyday/domain/common/format';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {useProfile} from '../../hooks/profile/useProfile';
import {cancellationEndpoints} from '../../services/cancellation.service';
import {
  canShorten,
  getCancelLabel,
  getTargetNoun,
} from '../../utils/cancellation/cancellationText';
import {formatIdentifier} from '../../utils/common/text';
import {describeRecipient} from '../../utils/requests/requestRecipient';
import {FormInput} from '../forms/FormInput';
import {FormScreen} from '../forms/FormScreen';
import {ActionButton} from '../ui/ActionButton';
import {CancellationEffect} from './CancellationEffect';
import {CancellationRangeFields} from './CancellationRangeFields';

function describeOutcome(cancellation, approvedText) {
  return cancellation.status === 'pending'
    ? describeRecipient('Cancellation', cancellation)
    : approvedText;
}

/** `children` show `target`. A `date` preselects that day of it. */
export function CancellationForm({target, date, children}) {
  const isOwner = useProfile().employee.id === target.employeeId;
  const [cancelRequest] = cancellationEndpoints.cancelRequest.useMutation();
  const [idempotencyKey] = useState(() => nanoid());
  // After a lost answer `target` is already shorter, and the retry must not change.
  const [initialTarget] = useState(target);
  const dates = listRemainingDates(initialTarget);
  const [isPartial, setIsPartial] = useState(
    Boolean(date) && canShorten(target),
  );
  const selectRange = ({startDate, endDate}) =>
    isPartial ? {startDate, endDate} : {};
  const noun = getTargetNoun(target.type);
  const form = useValidatedForm({
    defaultValues: {
      startDate: date ?? dates.at(-1),
      endDate: date ?? dates.at(-1),
      reason: '',
    },
    schema: cancellationSchema,
    onSubmit: fields =>
      cancelRequest({
        id: target.id,
        reason: fields.reason,
        idempotencyKey,
        ...selectRange(fields),
      }).unwrap(),
    onSuccess: cancellation =>
      form.closeScreen(
        describeOutcome(
          cancellation,
          `${formatIdentifier(noun)} ${isPartial ? 'shortened' : 'cancelled'}`,
        ),
      ),
  });
  const values = useWatch({control: form.control});
  const verb = isPartial ? 'shorten' : 'cancel';
  return (
    <FormScreen
      form={form}
      title={getCancelLabel(initialTarget)}
      offlineMessage="Cancelling needs a connection."
      footer={
        <ActionButton
          variant={isOwner ? 'primary' : 'destructive'}
          label={
            isOwner ? `Ask to ${verb}` : `${formatIdentifier(verb)} ${noun}`
          }
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      {children}
      {canShorten(initialTarget) && (
        <CancellationRangeFields
          form={form}
          values={values}
          dates={dates}
          isPartial={isPartial}
          onPartialChange={setIsPartial}
        />
      )}
      <CancellationEffect
        title={isOwner ? 'Once approved' : 'What changes'}
        id={target.id}
        {...selectRange(values)}
      />
      <FormInput
        form={form}
        name="reason"
        label="Reason"
        hint={
          isOwner
            ? 'Nothing changes until it is approved.'
            : `This applies at once, and ${getFirstName(target.employeeName)} is notified.`
        }
        multiline
      />
    </FormScreen>
  );
}
